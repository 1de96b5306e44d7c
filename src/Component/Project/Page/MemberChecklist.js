import { RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { ListRow } from '../../../Control/ListRow';
import { SectionLabel } from '../../../Control/SectionLabel';
import { ROLE_LABELS } from '../../../Domain/Account/roles';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { useUser } from '../../../Hooks/useUser';
import { memberEndpoints } from '../../../Redux/Endpoints/memberEndpoints';
import { setIncluded } from '../../../Utils/collections';

export const MemberChecklist = ({ memberIds, onChange }) => {
  const user = useUser();
  const { data: members = [] } = useScreenQuery(memberEndpoints.listMembers);
  const colleagues = members.filter(
    member => member.isActive && member.id !== user.id,
  );
  return (
    <>
      <SectionLabel>Members</SectionLabel>
      <RowCard>
        <ListRow
          icon="account-check-outline"
          title={`${user.displayName} (you)`}
          subtitle={ROLE_LABELS[user.role]}
        />
        {colleagues.map(member => (
          <CheckRow
            key={member.id}
            isInset
            label={member.displayName}
            description={ROLE_LABELS[member.role]}
            isChecked={memberIds.includes(member.id)}
            onChange={isChecked =>
              onChange(setIncluded(memberIds, member.id, isChecked))
            }
          />
        ))}
      </RowCard>
    </>
  );
};
