import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { memberEndpoints } from '../../Redux/Endpoints/memberEndpoints';
import { OfflineBanner } from '../Sync/Page/OfflineBanner';
import { MemberForm } from './Page/MemberForm';

/** Edits the member of route.params.memberId, or adds one if it is absent. */
export const MemberEditorScreen = ({ navigation, route }) => {
  const { memberId } = route.params;
  const membersQuery = useScreenQuery(memberEndpoints.listMembers);
  const member = membersQuery.data?.find(({ id }) => id === memberId);
  return (
    <Screen>
      <Header
        title={memberId ? 'Edit member' : 'New member'}
        subtitle={member?.displayName}
        onClose={navigation.goBack}
      />
      <OfflineBanner message="Team changes need a connection" />
      <QueryView query={membersQuery}>
        {members => (
          <MemberForm
            member={member}
            otherMembers={members.filter(({ id }) => id !== memberId)}
            onDone={() => navigation.popTo('Team')}
          />
        )}
      </QueryView>
    </Screen>
  );
};
