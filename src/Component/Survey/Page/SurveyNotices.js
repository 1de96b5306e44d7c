import { StyleSheet } from 'react-native';
import { Notice } from '../../../Control/Notice';
import { useFormSelector } from '../../../Hooks/useOpenForm';
import { CARD_GAP } from '../../../Themes/metrics';
import { ConflictNotice } from '../../Conflict/Page/ConflictNotice';

const listNotices = ({ survey, template, hasDuplicateName }) =>
  [
    survey.syncError && {
      tone: 'error',
      title: 'Not synced.',
      message: survey.syncError,
    },
    survey.status === 'returned' && {
      tone: 'error',
      icon: 'undo-variant',
      title: 'Returned.',
      message: survey.reviewComment,
    },
    hasDuplicateName && {
      tone: 'warning',
      title: 'Duplicate name.',
      message: `Another survey in this project is also named ${survey.name}.`,
    },
    template.properties.isConfidential && {
      tone: 'neutral',
      icon: 'shield-lock-outline',
      title: 'Confidential.',
      message: 'Reports leave this location out unless a manager includes it.',
    },
  ].filter(Boolean);

export const SurveyNotices = () => {
  const surveyId = useFormSelector(form => form.survey.id);
  const notices = useFormSelector(listNotices);
  return (
    <>
      <ConflictNotice surveyId={surveyId} style={styles.notice} />
      {notices.map(notice => (
        <Notice key={notice.title} {...notice} style={styles.notice} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({ notice: { marginBottom: CARD_GAP } });
