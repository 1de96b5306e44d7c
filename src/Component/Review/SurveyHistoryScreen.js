import { StyleSheet } from 'react-native';
import { AppText } from '../../Control/AppText';
import { Card } from '../../Control/Card';
import { FormScrollView } from '../../Control/FormScrollView';
import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { reviewEndpoints } from '../../Redux/Endpoints/reviewEndpoints';
import { HistoryEvent } from './Item/HistoryEvent';

const renderHistory = ({ events }) => (
  <FormScrollView>
    <Card role="list" style={styles.timeline}>
      {events.map((event, index) => (
        <HistoryEvent
          key={index}
          event={event}
          isLast={index === events.length - 1}
        />
      ))}
    </Card>
    <AppText variant="caption" color="secondaryText" style={styles.note}>
      Each submission and review is listed with the time when it reached the
      server.
    </AppText>
  </FormScrollView>
);

export const SurveyHistoryScreen = ({ navigation, route }) => {
  const historyQuery = useScreenQuery(
    reviewEndpoints.loadSurveyHistory,
    route.params.surveyId,
  );
  return (
    <Screen>
      <Header
        title="History"
        subtitle={historyQuery.data?.name}
        onBack={navigation.goBack}
      />
      <QueryView query={historyQuery}>{renderHistory}</QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  timeline: { gap: 0 },
  note: { paddingHorizontal: 4 },
});
