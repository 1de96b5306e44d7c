import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ListRow } from '../../../Control/ListRow';
import { syncManually } from '../../../Redux/syncThunks';
import { formatCount, joinDetails } from '../../../Utils/format';
import { FailureDetails } from './FailureDetails';

const SURVEY_TYPE = { label: 'Survey', icon: 'clipboard-text-outline' };
const RECORD_TYPES = {
  brandingProfile: { label: 'Report branding', icon: 'palette-outline' },
  favorite: { label: 'Species', icon: 'star-outline' },
  template: { label: 'Form', icon: 'file-document-edit-outline' },
  project: { label: 'Project', icon: 'folder-outline' },
  document: { label: 'Document', icon: 'file-document-outline' },
  mapLayer: { label: 'Map layer', icon: 'layers-outline' },
  survey: SURVEY_TYPE,
  point: SURVEY_TYPE,
  photo: SURVEY_TYPE,
  surveyConflict: { label: 'Conflict decision', icon: 'source-branch' },
};
const COUNTED_TYPES = ['photo', 'point', 'favorite'];

const describeRecords = records => {
  const [{ type, deleted }] = records;
  const counts = COUNTED_TYPES.map(countedType => {
    const count = records.filter(record => record.type === countedType).length;
    return count > 0 && formatCount(count, countedType);
  });
  const isDeletion =
    deleted && ![...COUNTED_TYPES, 'surveyConflict'].includes(type);
  return joinDetails(
    RECORD_TYPES[type].label,
    ...(isDeletion ? ['Deleted'] : counts),
  );
};

/** item is one result of listUnsyncedItems. */
export const UnsyncedRow = ({
  item: { name, project, records, rejectedRecord },
  onDiscard,
}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [{ type }] = records;
  const projectName = type !== 'project' && project?.name;
  const mainAction = project?.isAccessLost
    ? {
        label: 'Open project',
        onPress: () => navigation.popTo('Project', { projectId: project.id }),
      }
    : {
        label: 'Retry',
        icon: 'refresh',
        onPress: () => dispatch(syncManually()),
      };
  return (
    <>
      <ListRow
        icon={RECORD_TYPES[type].icon}
        title={name}
        subtitle={[describeRecords(records), projectName]
          .filter(Boolean)
          .join('\n')}
      />
      {rejectedRecord && (
        <FailureDetails
          name={name}
          cause={rejectedRecord.syncError}
          actions={[
            mainAction,
            { label: 'Discard', variant: 'danger', onPress: onDiscard },
          ]}
        />
      )}
    </>
  );
};
