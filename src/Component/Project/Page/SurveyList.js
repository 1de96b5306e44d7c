import { useCallback, useMemo } from 'react';
import { GroupedList } from '../../../Control/GroupedList';
import { usePullToRefresh } from '../../../Hooks/usePullToRefresh';
import { groupBy } from '../../../Utils/collections';
import { formatDay } from '../../../Utils/format';
import { SurveyRow } from '../Item/SurveyRow';

const groupByDay = surveys =>
  [
    ...groupBy(surveys, survey => new Date(survey.createdAt).toDateString()),
  ].map(([, rows]) => ({ heading: rows[0].createdAt, rows }));

/** Surveys in one card for each day. */
export const SurveyList = ({ surveys, onSelect, ...listProps }) => {
  const refreshProps = usePullToRefresh();
  const groups = useMemo(() => groupByDay(surveys), [surveys]);
  const renderSurvey = useCallback(
    survey => <SurveyRow survey={survey} onPress={onSelect} />,
    [onSelect],
  );
  return (
    <GroupedList
      groups={groups}
      renderRow={renderSurvey}
      formatHeading={formatDay}
      {...refreshProps}
      {...listProps}
    />
  );
};
