import { useNavigation } from '@react-navigation/native';
import { GroupedList } from '../../../Control/GroupedList';
import { OptionalIconTile } from '../../../Control/IconTile';
import { ListRow } from '../../../Control/ListRow';
import { usePullToRefresh } from '../../../Hooks/usePullToRefresh';
import { formatDayAndTime, joinDetails } from '../../../Utils/format';

const groupConflicts = conflicts => [
  {
    heading: 'Two versions of one survey',
    rows: conflicts.filter(conflict => !conflict.isSurveyDeleted),
  },
  {
    heading: 'Copies of a deleted survey',
    rows: conflicts.filter(conflict => conflict.isSurveyDeleted),
  },
];

/** conflicts are the rows of listConflicts. */
export const ConflictList = ({ conflicts }) => {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const renderConflict = conflict => (
    <ListRow
      leading={<OptionalIconTile icon="source-branch" tone="error" />}
      title={conflict.name}
      subtitle={joinDetails(
        conflict.authorName,
        formatDayAndTime(conflict.detectedAt),
      )}
      onPress={() =>
        navigation.navigate('Conflict', { conflictId: conflict.id })
      }
    />
  );
  return (
    <GroupedList
      groups={groupConflicts(conflicts)}
      renderRow={renderConflict}
      {...refreshProps}
    />
  );
};
