import { RowCard } from '../../Control/Card';
import { FormScrollView } from '../../Control/FormScrollView';
import { Header } from '../../Control/Header';
import { OptionalIconTile } from '../../Control/IconTile';
import { ListRow } from '../../Control/ListRow';
import { Notice } from '../../Control/Notice';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { SectionLabel } from '../../Control/SectionLabel';
import { isAdmin } from '../../Domain/Account/roles';
import {
  describePlantList,
  describeRegions,
} from '../../Domain/Species/plantLists';
import { usePlantListDownload } from '../../Hooks/usePlantListUpdate';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { useUser } from '../../Hooks/useUser';
import { plantListEndpoints } from '../../Redux/Endpoints/plantListEndpoints';
import { PlantListImport } from './Page/PlantListImport';

const DownloadNotice = () => {
  const [downloadLists, { error }] = usePlantListDownload();
  return error ? (
    <Notice
      tone="error"
      title="The new list did not download."
      message={error.message}
      actionLabel="Retry"
      onPress={() => downloadLists()}
    />
  ) : (
    <Notice icon="download-outline" message="Downloading the new list…" />
  );
};

export const PlantListScreen = ({ navigation }) => {
  const user = useUser();
  const statusQuery = useScreenQuery(plantListEndpoints.getPlantListStatus);

  const renderStatus = ({ plantLists, hasPendingDownload, needsImport }) => (
    <FormScrollView>
      <SectionLabel>On this phone</SectionLabel>
      <RowCard>
        {plantLists.map(plantList => (
          <ListRow
            key={plantList.id}
            leading={
              <OptionalIconTile
                icon="sprout-outline"
                tone={plantList.isStarter ? 'neutral' : 'success'}
              />
            }
            title={describePlantList(plantList)}
            subtitle={describeRegions(plantList.regions)}
          />
        ))}
      </RowCard>
      {hasPendingDownload && <DownloadNotice />}
      {needsImport && (
        <Notice
          tone="warning"
          title={
            isAdmin(user)
              ? 'Import the full list.'
              : 'Ask an admin to import the full list.'
          }
          message="Until then, crews look up and enter the rating of any species outside the starter list."
        />
      )}
      {isAdmin(user) && <PlantListImport />}
    </FormScrollView>
  );

  return (
    <Screen>
      <Header
        title="Plant list"
        subtitle="National Wetland Plant List"
        onBack={navigation.goBack}
      />
      <QueryView query={statusQuery}>{renderStatus}</QueryView>
    </Screen>
  );
};
