import { findFieldAt } from '../../Domain/Form/paths';
import { listFieldStrata } from '../../Domain/Species/speciesFields';
import { groupByStratum } from '../../Domain/Wetland/Vegetation/strata';
import {
  useFieldInputs,
  useFieldValue,
  useFormSelector,
} from '../../Hooks/useOpenForm';

const NO_ENTRIES = [];

/** Returns the open survey's species field at path, with its entries grouped into strata. */
export const useSpeciesField = path => {
  const field = useFormSelector(form =>
    findFieldAt(form.template.fields, path),
  );
  const entries = useFieldValue(path) ?? NO_ENTRIES;
  const region =
    useFormSelector(form => form.context.project.wetlandRegion) ?? null;
  const isEditable = useFormSelector(form => form.isEditable);
  const { worksheets } = useFieldInputs(path);
  const strata = field ? listFieldStrata(field, { region, worksheets }) : [];
  return {
    path,
    field,
    entries,
    region,
    worksheets,
    isEditable,
    canAdd: isEditable && entries.length < (field?.maxRows ?? Infinity),
    strata: groupByStratum(strata, entries).map(stratum => ({
      title: stratum.label,
      ...stratum,
    })),
  };
};
