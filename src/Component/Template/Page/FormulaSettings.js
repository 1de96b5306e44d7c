import { Card } from '../../../Control/Card';
import { FieldFrame } from '../../../Control/FieldFrame';
import { SectionLabel } from '../../../Control/SectionLabel';
import { SelectField } from '../../../Control/SelectField';
import { FORMULAS } from '../../../Domain/Formula/formulas';
import {
  bindSurveyInputs,
  createFormulaKeys,
  listFormulaOptions,
} from '../../../Domain/Template/formulaFields';
import { ErrorNotice } from '../Item/ErrorNotice';
import { FlagRow } from '../Item/FlagRow';
import { OptionalTextField } from '../Item/OptionalTextField';
import { OptionChecklist } from '../Item/OptionChecklist';
import { BindingList } from './BindingList';

const OutputSettings = ({ field, formula, errors, onChange }) => {
  const shownOutputs = field.outputs ?? [];
  // The field's own outputs replace the formula's, because a form may word them differently.
  const outputsByKey = new Map(
    [...formula.outputs, ...shownOutputs].map(output => [output.key, output]),
  );
  const shownKeys = shownOutputs.map(output => output.key);

  const showOutputs = checkedKeys => {
    const keys = [...new Set([...shownKeys, ...checkedKeys])].filter(key =>
      checkedKeys.includes(key),
    );
    onChange({
      outputs: keys.map(key => outputsByKey.get(key)),
      allowsOverride:
        keys[0] === shownKeys[0] ? field.allowsOverride : undefined,
    });
  };

  return (
    <Card>
      <FieldFrame
        label="Results to show"
        help={
          shownOutputs.length > 1 &&
          `${shownOutputs[0].label} is shown largest.`
        }
        error={errors.outputs}
      >
        <OptionChecklist
          label="Results to show"
          options={[...outputsByKey].map(([value, { label }]) => ({
            value,
            label,
          }))}
          values={shownKeys}
          onChange={showOutputs}
        />
      </FieldFrame>
      {formula.allowsUnit && shownOutputs.length > 0 && (
        <OptionalTextField
          field={shownOutputs[0]}
          textKey="unit"
          label="Unit"
          autoCapitalize="none"
          autoCorrect={false}
          onChange={changes =>
            onChange({
              outputs: shownOutputs.map(output => ({ ...output, ...changes })),
            })
          }
        />
      )}
      {shownOutputs[0]?.options && (
        <FlagRow
          field={field}
          flagKey="allowsOverride"
          label="Allow an override"
          description="The crew must give a reason"
          onChange={onChange}
        />
      )}
    </Card>
  );
};

export const FormulaSettings = ({ field, scope, errors, onChange }) => {
  const formula = FORMULAS[field.formula];
  return (
    <>
      <SectionLabel>Calculation</SectionLabel>
      <ErrorNotice message={errors.inputs} />
      <Card>
        <SelectField
          isRequired
          label="Formula"
          help={
            field.formula &&
            !formula &&
            'This field’s formula needs a newer version of the app.'
          }
          options={listFormulaOptions(field.formula)}
          value={field.formula}
          error={errors.formula}
          onChange={formulaKey =>
            formulaKey !== field.formula &&
            onChange(createFormulaKeys(formulaKey))
          }
        />
        {formula && (
          <BindingList
            field={field}
            inputs={formula.inputs}
            bindings={field.inputs}
            scope={scope}
            onChange={bindings =>
              onChange({ inputs: bindSurveyInputs(formula, bindings) })
            }
          />
        )}
      </Card>
      {formula && (
        <OutputSettings
          field={field}
          formula={formula}
          errors={errors}
          onChange={onChange}
        />
      )}
    </>
  );
};
