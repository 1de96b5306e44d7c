import { useMemo } from 'react';
import { Badge } from '../../../Control/Badge';
import { RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { GroupedList } from '../../../Control/GroupedList';
import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { groupBy } from '../../../Utils/collections';
import { formatCount, formatDay, joinDetails } from '../../../Utils/format';

const groupByForm = surveys =>
  [...groupBy(surveys, survey => survey.templateName)].map(
    ([heading, rows]) => ({ heading, rows }),
  );

/** surveys are rows of listSurveys. selectedIds is a Set, which may also hold other surveys. */
export const SurveyChecklist = ({ surveys, selectedIds, onChange }) => {
  const groups = useMemo(() => groupByForm(surveys), [surveys]);
  const approvedSurveys = surveys.filter(
    survey => survey.status === 'approved',
  );

  const getCheckProps = rows => ({
    isChecked: rows.every(row => selectedIds.has(row.id)),
    onChange: isChecked => {
      const ids = new Set(selectedIds);
      rows.forEach(row => (isChecked ? ids.add(row.id) : ids.delete(row.id)));
      onChange(ids);
    },
  });

  const renderShortcut = (label, rows) => (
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
      ListHeaderComponent={
        <RowCard>
          {approvedSurveys.length > 0 &&
            renderShortcut('Select all approved', approvedSurveys)}
          {approvedSurveys.length < surveys.length &&
            renderShortcut('Select all shown', surveys)}
        </RowCard>
      }
    />
  );
};
