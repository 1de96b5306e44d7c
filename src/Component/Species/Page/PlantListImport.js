import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { Card } from '../../../Control/Card';
import { Notice } from '../../../Control/Notice';
import { SectionLabel } from '../../../Control/SectionLabel';
import { describePlantList } from '../../../Domain/Species/plantLists';
import { plantListEndpoints } from '../../../Redux/Endpoints/plantListEndpoints';
import { selectIsOnline } from '../../../Redux/syncSlice';
import { syncNow } from '../../../Redux/syncThunks';

/** Lets an admin upload the Corps' workbook, and shows the outcome. */
export const PlantListImport = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [importPlantList, { data: result, error, isLoading }] =
    plantListEndpoints.importPlantList.useMutation();

  const handleImport = async () => {
    const { data } = await importPlantList();
    if (data) {
      dispatch(syncNow());
    }
  };

  return (
    <>
      <SectionLabel>Import</SectionLabel>
      <Card>
        <AppText selectable>
          Download the Corps’ national workbook (.xlsx) from{' '}
          <AppText variant="bodyStrong">nwpl.sec.usace.army.mil</AppText> and
          choose it here.
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          A regional workbook replaces only its own region. Drafts take the new
          ratings; submitted and approved surveys keep theirs.
        </AppText>
        {result && (
          <Notice
            tone="success"
            title={`Imported: ${describePlantList(result)}.`}
            message="Each phone gets it at its next sync."
          />
        )}
        {result?.warnings.length > 0 && (
          <Notice tone="warning" message={result.warnings.join('\n')} />
        )}
        {error && (
          <Notice tone="error" title="Not imported." message={error.message} />
        )}
        {!isOnline && (
          <Notice
            tone="neutral"
            icon="cloud-off-outline"
            message="Importing needs a connection."
          />
        )}
        <Button
          icon="file-upload-outline"
          label="Choose workbook"
          isBusy={isLoading}
          isDisabled={!isOnline}
          onPress={handleImport}
        />
      </Card>
    </>
  );
};
