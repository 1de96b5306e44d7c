import { Fragment } from 'react';
import { RowCard } from '../../../Control/Card';
import { SheetButton } from '../../../Control/ConfirmSheet';
import { RadioRow } from '../../../Control/RadioRow';
import { SectionLabel } from '../../../Control/SectionLabel';
import { Sheet } from '../../../Control/Sheet';

const FILTER_DEFINITIONS = [
  {
    key: 'authorId',
    nameKey: 'authorName',
    label: 'Author',
    anyLabel: 'Anyone',
  },
  {
    key: 'templateFamilyId',
    nameKey: 'templateName',
    label: 'Form',
    anyLabel: 'Any form',
  },
];

/** Returns [value, label] for no filter, and then for each value that surveys have. */
const listOptions = ({ key, nameKey, anyLabel }, surveys) => [
  [null, anyLabel],
  ...new Map(surveys.map(survey => [survey[key], survey[nameKey]])),
];

/** filters maps a key of a survey row to the value that it must have, or to null. */
export const ReviewFilterSheet = ({ surveys, filters, onChange, onClose }) => (
  <Sheet title="Filter surveys" onClose={onClose}>
    {FILTER_DEFINITIONS.map(definition => (
      <Fragment key={definition.key}>
        <SectionLabel>{definition.label}</SectionLabel>
        <RowCard role="radiogroup" aria-label={definition.label}>
          {listOptions(definition, surveys).map(([value, label]) => (
            <RadioRow
              key={String(value)}
              title={label}
              isChecked={value === (filters[definition.key] ?? null)}
              onPress={() => onChange({ ...filters, [definition.key]: value })}
            />
          ))}
        </RowCard>
      </Fragment>
    ))}
    <SheetButton label="Show surveys" />
  </Sheet>
);
