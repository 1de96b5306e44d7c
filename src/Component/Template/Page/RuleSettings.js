import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { Card, RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { AddRow } from '../../../Control/ListRow';
import { SectionLabel } from '../../../Control/SectionLabel';
import { TextField } from '../../../Control/TextField';
import { ErrorNotice } from '../Item/ErrorNotice';
import { ConditionEditor } from './ConditionEditor';

const NO_CONDITIONS = { all: [] };

/** The show-when rule of element, a field or a section. */
export const VisibilitySettings = ({ element, scope, errors, onChange }) => (
  <>
    <SectionLabel>Show when</SectionLabel>
    <ErrorNotice message={errors.visibleWhen} />
    <Card>
      {!element.visibleWhen && (
        <AppText color="secondaryText">
          Always shown. A condition shows it only for certain answers to other
          fields.
        </AppText>
      )}
      <ConditionEditor
        condition={element.visibleWhen}
        scope={scope}
        excludedField={element}
        onChange={visibleWhen => onChange({ visibleWhen })}
      />
    </Card>
  </>
);

/** The condition under which a field of a duplicated form is required. */
export const RequirementSettings = ({ field, scope, errors, onChange }) => (
  <>
    <SectionLabel>Required when</SectionLabel>
    <ErrorNotice message={errors.requiredWhen} />
    <Card>
      <ConditionEditor
        condition={field.requiredWhen}
        scope={scope}
        excludedField={field}
        onChange={requiredWhen => onChange({ requiredWhen })}
      />
    </Card>
  </>
);

const CheckCard = ({ rule, scope, onChange, onRemove }) => (
  <Card>
    <ConditionEditor
      condition={rule.when}
      scope={scope}
      onChange={when => onChange({ ...rule, when: when ?? NO_CONDITIONS })}
    />
    <TextField
      isRequired
      multiline
      label="Message"
      value={rule.message}
      onChangeText={message => onChange({ ...rule, message })}
    />
    <CheckRow
      label="Block Submit"
      description="Otherwise the message is a warning"
      isChecked={rule.severity === 'error'}
      onChange={isChecked =>
        onChange({ ...rule, severity: isChecked ? 'error' : undefined })
      }
    />
    <Button variant="danger" label="Remove check" onPress={onRemove} />
  </Card>
);

/** The messages that a field shows when conditions hold. */
export const CheckSettings = ({ field, scope, errors, onChange }) => {
  const rules = field.rules ?? [];
  const setRules = newRules =>
    onChange({ rules: newRules.length > 0 ? newRules : undefined });
  return (
    <>
      <SectionLabel>Checks</SectionLabel>
      <ErrorNotice message={errors.rules} />
      {rules.map((rule, index) => (
        <CheckCard
          key={index}
          rule={rule}
          scope={scope}
          onChange={newRule =>
            setRules(rules.map(other => (other === rule ? newRule : other)))
          }
          onRemove={() => setRules(rules.filter(other => other !== rule))}
        />
      ))}
      <RowCard>
        <AddRow
          label="Add check"
          subtitle="Warn about an answer, or refuse it"
          onPress={() =>
            setRules([...rules, { when: NO_CONDITIONS, message: '' }])
          }
        />
      </RowCard>
    </>
  );
};
