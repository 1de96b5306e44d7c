import { RowCard } from '../../../Control/Card';
import { RadioRow } from '../../../Control/RadioRow';
import { SectionLabel } from '../../../Control/SectionLabel';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../../Domain/Account/roles';

export const RolePicker = ({ value, onChange }) => (
  <>
    <SectionLabel>Role</SectionLabel>
    <RowCard role="radiogroup" aria-label="Role">
      {Object.entries(ROLE_LABELS).map(([role, label]) => (
        <RadioRow
          key={role}
          title={label}
          subtitle={ROLE_DESCRIPTIONS[role]}
          isChecked={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </RowCard>
  </>
);
