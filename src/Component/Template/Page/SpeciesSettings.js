import { RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { SectionLabel } from '../../../Control/SectionLabel';
import { hasCover, isWetlandPlot } from '../../../Domain/Species/speciesFields';
import { allowsColumns } from '../../../Domain/Template/fieldScopes';
import { FlagRow } from '../Item/FlagRow';
import { ColumnList } from './ColumnList';
import { OptionListEditor } from './OptionListEditor';

export const SpeciesSettings = ({ field, scope, errors, onChange }) => {
  const isSingle = field.maxRows === 1;
  const canUseWetlandStrata = isWetlandPlot({ ...field, strata: undefined });
  const hasWetlandStrata = isWetlandPlot(field);
  return (
    <>
      <SectionLabel>Species</SectionLabel>
      <RowCard>
        <CheckRow
          isInset
          label="One species only"
          isChecked={isSingle}
          onChange={isChecked =>
            onChange({ maxRows: isChecked ? 1 : undefined })
          }
        />
        <CheckRow
          isInset
          label="Ask for percent cover"
          isChecked={hasCover(field)}
          onChange={isChecked => onChange({ hasCover: isChecked })}
        />
        <FlagRow
          isInset
          field={field}
          flagKey="isFreeText"
          label="Any name can be typed"
          description="For animals, which the plant list lacks"
          onChange={onChange}
        />
        {canUseWetlandStrata && (
          <CheckRow
            isInset
            label="Use the wetland region’s strata"
            description="Needed for the dominance test"
            isChecked={hasWetlandStrata}
            onChange={isChecked =>
              onChange({ strata: isChecked ? undefined : [] })
            }
          />
        )}
      </RowCard>
      {!hasWetlandStrata && (
        <OptionListEditor
          title="Strata"
          noun="Stratum"
          options={field.strata}
          error={errors.strata}
          onChange={strata => onChange({ strata })}
        />
      )}
      {allowsColumns(scope) && (
        <ColumnList field={field} scope={scope} errors={errors} />
      )}
    </>
  );
};
