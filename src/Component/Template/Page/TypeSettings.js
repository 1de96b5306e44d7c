import { Card, RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { FieldFrame } from '../../../Control/FieldFrame';
import { SectionLabel } from '../../../Control/SectionLabel';
import { FlagRow } from '../Item/FlagRow';
import { OptionalTextField } from '../Item/OptionalTextField';
import { OptionChecklist } from '../Item/OptionChecklist';
import { RangeFields } from '../Item/RangeFields';
import { ColumnList } from './ColumnList';
import { FormulaSettings } from './FormulaSettings';
import { OptionListEditor } from './OptionListEditor';
import { SpeciesSettings } from './SpeciesSettings';

const SHAPE_OPTIONS = [
  { value: 'line', label: 'Line' },
  { value: 'polygon', label: 'Boundary' },
];

const TextSettings = ({ field, onChange }) => (
  <>
    <SectionLabel>Text</SectionLabel>
    <Card>
      <OptionalTextField
        field={field}
        textKey="placeholder"
        label="Example answer"
        onChange={onChange}
      />
      <FlagRow
        field={field}
        flagKey="isMultiline"
        label="Long text"
        description="Room for several lines"
        onChange={onChange}
      />
    </Card>
  </>
);

const NumberSettings = ({ field, errors, onChange }) => (
  <>
    <SectionLabel>Number</SectionLabel>
    <Card>
      <OptionalTextField
        field={field}
        textKey="unit"
        label="Unit"
        autoCapitalize="none"
        autoCorrect={false}
        onChange={onChange}
      />
      <RangeFields
        isSigned
        field={field}
        label="Allowed range"
        minKey="min"
        maxKey="max"
        error={errors.range}
        onChange={onChange}
      />
      <FlagRow
        field={field}
        flagKey="isInteger"
        label="Whole numbers only"
        onChange={onChange}
      />
    </Card>
  </>
);

const ChoiceSettings = ({ field, errors, onChange }) => (
  <>
    <OptionListEditor
      title="Options"
      noun="Option"
      options={field.options}
      error={errors.options}
      onChange={options => onChange({ options })}
    />
    <RowCard>
      <FlagRow
        isInset
        field={field}
        flagKey="isMultiple"
        label="Allow several answers"
        onChange={changes =>
          onChange({ ...changes, default: undefined, appearance: undefined })
        }
      />
      <FlagRow
        isInset
        field={field}
        flagKey="allowsOther"
        label="Add “Other”"
        description="It asks for a description"
        onChange={onChange}
      />
      {!field.isMultiple && (
        <CheckRow
          isInset
          label="Show as buttons"
          description="Best for up to four short options"
          isChecked={field.appearance === 'buttons'}
          onChange={isChecked =>
            onChange({ appearance: isChecked ? 'buttons' : undefined })
          }
        />
      )}
    </RowCard>
  </>
);

const TableSettings = ({ field, scope, errors, onChange }) => (
  <>
    <ColumnList field={field} scope={scope} errors={errors} />
    <SectionLabel>Rows</SectionLabel>
    <Card>
      <OptionalTextField
        field={field}
        textKey="rowLabel"
        label="Name of one row"
        placeholder="Row"
        onChange={onChange}
      />
      <RangeFields
        field={field}
        label="Number of rows"
        minKey="minRows"
        maxKey="maxRows"
        error={errors.range}
        onChange={onChange}
      />
    </Card>
  </>
);

const ChecklistSettings = ({ field, scope, errors, onChange }) => (
  <>
    <OptionListEditor
      title="Items"
      noun="Item"
      options={field.items}
      error={errors.items}
      onChange={items => onChange({ items })}
    />
    <ColumnList field={field} scope={scope} errors={errors} />
    <RowCard>
      <FlagRow
        isInset
        field={field}
        flagKey="isMatrix"
        label="Ask about every item"
        description="Otherwise an item shows its columns once it is checked"
        onChange={onChange}
      />
    </RowCard>
  </>
);

const DrawingSettings = ({ field, onChange }) => (
  <RowCard>
    <FlagRow
      isInset
      field={field}
      flagKey="isSignature"
      label="Signature"
      description="Records a name, title and time, and is cleared when an answer changes"
      onChange={onChange}
    />
  </RowCard>
);

const GeometrySettings = ({ field, errors, onChange }) => (
  <Card>
    <FieldFrame label="Shapes" error={errors.shapes}>
      <OptionChecklist
        label="Shapes"
        options={SHAPE_OPTIONS}
        values={field.shapes ?? SHAPE_OPTIONS.map(({ value }) => value)}
        onChange={shapes => onChange({ shapes })}
      />
    </FieldFrame>
  </Card>
);

const SETTINGS_BY_TYPE = {
  text: TextSettings,
  number: NumberSettings,
  choice: ChoiceSettings,
  table: TableSettings,
  checklist: ChecklistSettings,
  species: SpeciesSettings,
  drawing: DrawingSettings,
  geometry: GeometrySettings,
  computed: FormulaSettings,
};

/** The settings that only one type has. Each takes { field, scope, errors, onChange(changes) }. */
export const TypeSettings = settingsProps => {
  const Settings = SETTINGS_BY_TYPE[settingsProps.field.type];
  return Settings && <Settings {...settingsProps} />;
};
