import { useState } from 'react';
import { Badge } from '../../../Control/Badge';
import { AddRow, ListRow } from '../../../Control/ListRow';
import { isError } from '../../../Domain/Form/evaluateForm';
import { isRowPending } from '../../../Domain/Form/pendingRows';
import {
  getRowLabel,
  getRowNoun,
  summarizeRow,
} from '../../../Domain/Form/summarizeRow';
import { useIssuesWithin } from '../../../Hooks/useOpenForm';
import { useTableRows } from '../useTableRows';
import { FieldCard } from './FieldCard';

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_INCREMENT = 50;

/** Marks a row that has issues. Returns undefined otherwise, which leaves a ListRow its chevron. */
export const renderIssueBadge = issues => {
  if (issues.some(isError)) {
    return <Badge tone="error" icon="alert-circle-outline" label="Fix" />;
  }
  return issues.length > 0 ? (
    <Badge tone="warning" icon="alert-outline" label="Check" />
  ) : undefined;
};

const renderPendingBadge = (field, row) =>
  isRowPending(field, row) ? (
    <Badge tone="info" icon="clock-outline" label="To do" />
  ) : undefined;

const describeRows = (field, rows) => {
  const pendingCount = rows.filter(row => isRowPending(field, row)).length;
  if (pendingCount > 0) {
    return `${pendingCount} of ${rows.length} to do`;
  }
  return rows.length > 0 ? String(rows.length) : 'None';
};

export const TableItem = ({ field, path, value, isReadOnly, hasError }) => {
  const rows = value ?? [];
  const issues = useIssuesWithin(path);
  const { canAddRow, addRow, openRow } = useTableRows(field, path);
  // The crew works through carried rows from the top, so more of them are listed.
  const [rowLimit, setRowLimit] = useState(
    field.isCarriedForward ? ROW_COUNT_INCREMENT : INITIAL_ROW_COUNT,
  );
  const getRowIssues = row =>
    issues.filter(issue => issue.path[path.length] === row.id);

  // A long table lists its latest rows, and the first one that blocks submission.
  const firstInvalidId = issues.find(isError)?.path[path.length];
  const listedRows = rows
    .map((row, index) => ({ row, index }))
    .filter(
      ({ row, index }) =>
        index >= rows.length - rowLimit || row.id === firstInvalidId,
    );
  const unlistedCount = rows.length - listedRows.length;

  return (
    <FieldCard
      field={field}
      detail={describeRows(field, rows)}
      isReadOnly={isReadOnly}
      hasError={hasError}
    >
      {unlistedCount > 0 && (
        <ListRow
          icon="unfold-more-horizontal"
          color="primary"
          title={`Show earlier (${unlistedCount})`}
          trailing={null}
          onPress={() => setRowLimit(rowLimit + ROW_COUNT_INCREMENT)}
        />
      )}
      {listedRows.map(({ row, index }) => (
        <ListRow
          key={row.id}
          title={`${getRowLabel(field)} ${index + 1}`}
          subtitle={summarizeRow(field, row)}
          trailing={
            renderIssueBadge(getRowIssues(row)) ??
            renderPendingBadge(field, row)
          }
          onPress={() => openRow(row.id)}
        />
      ))}
      {canAddRow && (
        <AddRow
          label={`Add ${getRowNoun(field)}`}
          onPress={() => openRow(addRow().id)}
        />
      )}
    </FieldCard>
  );
};
