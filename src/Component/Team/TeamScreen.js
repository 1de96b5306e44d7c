import { useState } from 'react';
import { EmptyState, NoResults } from '../../Control/EmptyState';
import { FloatingButton } from '../../Control/FloatingButton';
import { GroupedList } from '../../Control/GroupedList';
import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { SearchBox } from '../../Control/SearchBox';
import { isAdmin } from '../../Domain/Account/roles';
import { usePullToRefresh } from '../../Hooks/usePullToRefresh';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { useUser } from '../../Hooks/useUser';
import { memberEndpoints } from '../../Redux/Endpoints/memberEndpoints';
import { formatCount } from '../../Utils/format';
import { matchesQuery } from '../../Utils/text';
import { SyncBanner } from '../Sync/Page/SyncBanner';
import { MemberRow } from './Item/MemberRow';

const groupMembers = members => [
  { heading: 'Active', rows: members.filter(member => member.isActive) },
  { heading: 'Deactivated', rows: members.filter(member => !member.isActive) },
];

export const TeamScreen = ({ navigation }) => {
  const user = useUser();
  const membersQuery = useScreenQuery(memberEndpoints.listMembers);
  const refreshProps = usePullToRefresh();
  const [query, setQuery] = useState('');
  const activeMembers = membersQuery.data?.filter(member => member.isActive);
  const openEditor = member =>
    navigation.navigate('MemberEditor', { memberId: member?.id });

  const renderMember = member => (
    <MemberRow
      member={member}
      isCurrentUser={member.id === user.id}
      onPress={() => openEditor(member)}
    />
  );

  const renderMembers = members => {
    if (!isAdmin(user)) {
      return (
        <EmptyState
          icon="shield-lock-outline"
          tone="neutral"
          title="You are no longer an admin"
          message="Only an admin can manage the team."
          action={{
            label: 'Back to settings',
            onPress: () => navigation.goBack(),
          }}
        />
      );
    }
    const matches = members.filter(member =>
      matchesQuery(`${member.displayName} ${member.email}`, query),
    );
    if (matches.length === 0 && query !== '') {
      return <NoResults query={query} onClear={() => setQuery('')} />;
    }
    return (
      <>
        <GroupedList
          groups={groupMembers(matches)}
          renderRow={renderMember}
          {...refreshProps}
        />
        <FloatingButton label="Add member" onPress={() => openEditor()} />
      </>
    );
  };

  return (
    <Screen>
      <Header
        title="Team"
        subtitle={
          activeMembers && formatCount(activeMembers.length, 'active member')
        }
        onBack={navigation.goBack}
      >
        <SearchBox
          label="Search by name or e-mail"
          value={query}
          onChangeText={setQuery}
        />
      </Header>
      <SyncBanner />
      <QueryView query={membersQuery}>{renderMembers}</QueryView>
    </Screen>
  );
};
