import { OptionalIconTile } from '../../../Control/IconTile';
import { ListRow } from '../../../Control/ListRow';
import { ROLE_LABELS } from '../../../Domain/Account/roles';

const ROLE_ICONS = {
  technician: 'account-hard-hat-outline',
  manager: 'clipboard-account-outline',
  admin: 'shield-account-outline',
};

export const MemberRow = ({ member, isCurrentUser, onPress }) => {
  const details = [
    ROLE_LABELS[member.role],
    // A zero-width space lets a long address wrap before its domain.
    member.email.replace('@', '\u200B@'),
    member.isActive && member.hasTemporaryPassword && 'Temporary password',
  ];
  return (
    <ListRow
      leading={
        member.isActive ? (
          <OptionalIconTile icon={ROLE_ICONS[member.role]} />
        ) : (
          <OptionalIconTile icon="account-off-outline" tone="neutral" />
        )
      }
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={details.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
};
