import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Button } from '../../../Control/Button';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { PromptSheet } from '../../../Control/PromptSheet';
import { canReviewSurvey } from '../../../Domain/Survey/permissions';
import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { useCommand } from '../../../Hooks/useCommand';
import { useFormSelector } from '../../../Hooks/useOpenForm';
import { useUser } from '../../../Hooks/useUser';
import { surveyEndpoints } from '../../../Redux/Endpoints/surveyEndpoints';
import { showToast } from '../../../Utils/toast';

const MAX_COMMENT_LENGTH = 4000;

const explainReadOnly = (survey, authorName = 'its author') => {
  if (survey.status === 'approved') {
    return 'Read-only. An approved survey never changes.';
  }
  if (survey.status === 'submitted') {
    return survey.syncState === 'local'
      ? 'It can be reviewed once it has synced.'
      : 'Waiting for a manager to review it.';
  }
  return `Only ${authorName} can edit it.`;
};

/** The footer of a locked survey: a manager's review buttons, or else why it is locked. */
export const ReviewBar = ({ onReviewed }) => {
  const user = useUser();
  const survey = useFormSelector(form => form.survey);
  const authorName = useFormSelector(form => form.authorName);
  const [reviewSurveys] = useCommand(surveyEndpoints.reviewSurveys);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const reviewSurvey = (status, comment) =>
    reviewSurveys({ surveyIds: [survey.id], status, comment }, () => {
      showToast(`${survey.name} ${status}`);
      onReviewed();
    });

  if (!canReviewSurvey(user, survey)) {
    return (
      <View style={styles.bar}>
        <Badge {...SURVEY_STATUSES[survey.status]} />
        <AppText variant="secondary" color="secondaryText" style={styles.part}>
          {explainReadOnly(survey, authorName)}
        </AppText>
      </View>
    );
  }
  return (
    <View>
      <View style={styles.bar}>
        <Button
          label="Return"
          icon="undo-variant"
          variant="tonal"
          style={styles.part}
          onPress={() => setOpenSheet('return')}
        />
        <Button
          label="Approve"
          icon="check"
          style={styles.part}
          onPress={() => setOpenSheet('approve')}
        />
      </View>
      {openSheet === 'approve' && (
        <ConfirmSheet
          title={`Approve ${survey.name}?`}
          message="An approved survey can never be changed."
          confirmLabel="Approve survey"
          onConfirm={() => reviewSurvey('approved')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'return' && (
        <PromptSheet
          multiline
          title={`Return ${survey.name}`}
          label="Comment"
          help="Say what to fix before it is submitted again."
          maxLength={MAX_COMMENT_LENGTH}
          confirmLabel="Return survey"
          onConfirm={comment => reviewSurvey('returned', comment)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  part: { flex: 1 },
});
