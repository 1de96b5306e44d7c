import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../Control/Notice';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { reviewEndpoints } from '../../../Redux/Endpoints/reviewEndpoints';

/** Explains a survey's Conflict badge, and opens its newest conflict. */
export const ConflictNotice = ({ surveyId, style }) => {
  const navigation = useNavigation();
  const { data: conflictId } = useScreenQuery(
    reviewEndpoints.findConflictId,
    surveyId,
  );
  return (
    Boolean(conflictId) && (
      <Notice
        tone="warning"
        icon="source-branch"
        title="Conflict."
        message="Two phones changed this survey. Both versions are saved."
        actionLabel="Compare"
        style={style}
        onPress={() => navigation.navigate('Conflict', { conflictId })}
      />
    )
  );
};
