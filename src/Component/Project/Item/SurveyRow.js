import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Touchable } from '../../../Control/Touchable';
import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { useUser } from '../../../Hooks/useUser';
import { formatCount, formatTime, joinDetails } from '../../../Utils/format';

const SYNC_BADGES = {
  local: { label: 'Local', tone: 'warning', icon: 'cellphone' },
  conflict: { label: 'Conflict', tone: 'error', icon: 'source-branch' },
};

const describeSurvey = (survey, user) => {
  if (survey.status === 'returned' && survey.reviewComment) {
    return `“${survey.reviewComment}”`;
  }
  return joinDetails(
    formatTime(survey.createdAt),
    survey.authorId !== user.id && survey.authorName,
    survey.summary,
    survey.photoCount > 0 && formatCount(survey.photoCount, 'photo'),
  );
};

/** survey is a row of listSurveys, which onPress receives. */
export const SurveyRow = memo(({ survey, style, onPress }) => {
  const user = useUser();
  return (
    <Touchable style={[styles.row, style]} onPress={() => onPress(survey)}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {survey.name}
        </AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
          {survey.templateName}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {describeSurvey(survey, user)}
        </AppText>
        {Boolean(survey.syncError) && (
          <AppText variant="caption" color="errorText">
            {survey.syncError}
          </AppText>
        )}
      </View>
      <View style={styles.badges}>
        <Badge {...SURVEY_STATUSES[survey.status]} />
        {survey.syncState in SYNC_BADGES && (
          <Badge {...SYNC_BADGES[survey.syncState]} />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: 4 },
});
