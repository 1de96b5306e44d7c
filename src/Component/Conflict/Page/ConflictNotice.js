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
        message="This survey was changed in two places. This version was kept, and the other is safe until a manager decides on it."
        actionLabel="Compare"
        style={style}
        onPress={() => navigation.navigate('Conflict', { conflictId })}
      />
    )
  );
};
