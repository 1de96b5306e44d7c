import { useMemo } from 'react';
import { Badge } from '../../../Control/Badge';
import { RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { GroupedList } from '../../../Control/GroupedList';
import { ListRow } from '../../../Control/ListRow';
import { MAX_SURVEY_COUNT } from '../../../Domain/Report/selection';
import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { groupBy } from '../../../Utils/collections';
import { formatCount, formatDay, joinDetails } from '../../../Utils/format';

const groupByForm = surveys =>
  [...groupBy(surveys, survey => survey.templateName)].map(
    ([heading, rows]) => ({ heading, rows }),
  );

/** surveys are rows of listSurveys. selectedIds is a Set, which may also hold other surveys. */
export const SurveyChecklist = ({
  surveys,
  approvedSurveys,
  selectedIds,
  onChange,
  onEndReached,
}) => {
  const groups = useMemo(() => groupByForm(surveys), [surveys]);

  const getCheckProps = rows => ({
    isChecked: rows.every(row => selectedIds.has(row.id)),
    onChange: isChecked => {
      const ids = new Set(selectedIds);
      rows.forEach(row => (isChecked ? ids.add(row.id) : ids.delete(row.id)));
      onChange(ids);
    },
  });

  const renderShortcut = (label, rows) =>
    rows.length > MAX_SURVEY_COUNT ? (
      <ListRow
        icon="information-outline"
        color="secondaryText"
        title={label}
        subtitle={`A report holds at most ${MAX_SURVEY_COUNT}. Search or filter to list fewer.`}
      />
    ) : (
      <CheckRow
        isInset
        label={label}
        trailing={<Badge label={formatCount(rows.length, 'survey')} />}
        {...getCheckProps(rows)}
      />
    );

  const renderSurvey = survey => (
    <CheckRow
      isInset
      label={survey.name}
      description={joinDetails(
        formatDay(survey.createdAt),
        survey.summary,
        survey.syncState === 'local' && 'Not synced',
      )}
      trailing={<Badge {...SURVEY_STATUSES[survey.status]} />}
      {...getCheckProps([survey])}
    />
  );

  return (
    <GroupedList
      groups={groups}
      renderRow={renderSurvey}
      topPadding={8}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <RowCard>
          {approvedSurveys.length > 0 &&
            renderShortcut('Select all approved', approvedSurveys)}
          {surveys.some(survey => survey.status !== 'approved') &&
            renderShortcut('Select all shown', surveys)}
        </RowCard>
      }
    />
  );
};
