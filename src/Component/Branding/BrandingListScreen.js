import { RowCard } from '../../Control/Card';
import { FloatingButton } from '../../Control/FloatingButton';
import { Header } from '../../Control/Header';
import { CardGap, List } from '../../Control/List';
import { ListRow } from '../../Control/ListRow';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { usePullToRefresh } from '../../Hooks/usePullToRefresh';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { useUser } from '../../Hooks/useUser';
import { brandingEndpoints } from '../../Redux/Endpoints/brandingEndpoints';
import { SyncBanner } from '../Sync/Page/SyncBanner';
import { HeaderPreview } from './Page/BrandPreview';

export const BrandingListScreen = ({ navigation }) => {
  const { orgId } = useUser();
  const profilesQuery = useScreenQuery(brandingEndpoints.listBrandingProfiles);
  const refreshProps = usePullToRefresh();
  const openEditor = profile =>
    navigation.navigate('BrandingEditor', { profile });

  const renderProfile = ({ item: profile }) => (
    <RowCard>
      <ListRow
        title={profile.name}
        subtitle={profile.id === orgId && 'Default for every report'}
        onPress={() => openEditor(profile)}
      />
      <HeaderPreview profile={profile} />
    </RowCard>
  );

  return (
    <Screen>
      <Header title="Report branding" onBack={navigation.goBack} />
      <SyncBanner />
      <QueryView query={profilesQuery}>
        {profiles => (
          <List
            data={profiles}
            renderItem={renderProfile}
            ItemSeparatorComponent={CardGap}
            {...refreshProps}
          />
        )}
      </QueryView>
      <FloatingButton label="New profile" onPress={() => openEditor()} />
    </Screen>
  );
};
