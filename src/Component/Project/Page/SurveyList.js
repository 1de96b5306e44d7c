import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../Control/Card';
import { List } from '../../../Control/List';
import { SectionLabel } from '../../../Control/SectionLabel';
import { usePullToRefresh } from '../../../Hooks/usePullToRefresh';
import { groupBy } from '../../../Utils/collections';
import { formatDay } from '../../../Utils/format';
import { SurveyRow } from '../Item/SurveyRow';

const buildItems = surveys =>
  [
    ...groupBy(surveys, survey => new Date(survey.createdAt).toDateString()),
  ].flatMap(([day, daySurveys]) => [
    { id: day, heading: formatDay(daySurveys[0].createdAt) },
    ...daySurveys.map((survey, index) => ({
      id: survey.id,
      survey,
      isFirst: index === 0,
      isLast: index === daySurveys.length - 1,
    })),
  ]);

const getItemType = item => (item.heading ? 'heading' : 'survey');

/** Surveys in one card for each day. */
export const SurveyList = ({ surveys, onSelect, ...listProps }) => {
  const refreshProps = usePullToRefresh();
  const items = useMemo(() => buildItems(surveys), [surveys]);

  const renderItem = ({ item }) =>
    item.heading ? (
      <SectionLabel style={styles.heading}>{item.heading}</SectionLabel>
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <SurveyRow survey={item.survey} onPress={() => onSelect(item.survey)} />
      </CardSegment>
    );

  return (
    <List
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      topPadding={0}
      {...refreshProps}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: 12, paddingBottom: 8 },
});
