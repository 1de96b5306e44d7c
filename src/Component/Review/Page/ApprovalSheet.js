import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { Notice } from '../../../Control/Notice';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { reviewEndpoints } from '../../../Redux/Endpoints/reviewEndpoints';
import { formatCount } from '../../../Utils/format';

const MAX_LISTED_NAME_COUNT = 5;

const formatNames = surveys => {
  const names = [...new Set(surveys.map(survey => survey.name))];
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0
    ? `${listedNames} and ${omittedCount} more`
    : listedNames;
};

export const ApprovalSheet = ({ projectId, surveys, onConfirm, onClose }) => {
  const { data: duplicateIds = [] } = useScreenQuery(
    reviewEndpoints.listDuplicateNameIds,
    projectId,
  );
  const duplicates = surveys.filter(survey => duplicateIds.includes(survey.id));
  const conflicting = surveys.filter(survey => survey.syncState === 'conflict');
  return (
    <ConfirmSheet
      title={`Approve ${formatCount(surveys.length, 'survey')}?`}
      message={`${formatNames(
        surveys,
      )}. An approved survey can never be changed.`}
      confirmLabel={
        duplicates.length + conflicting.length > 0
          ? 'Approve anyway'
          : 'Approve'
      }
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {duplicates.length > 0 && (
        <Notice
          tone="warning"
          title="Duplicate name."
          message={`More than one survey in this project is named ${formatNames(
            duplicates,
          )}. Return one to have it renamed.`}
        />
      )}
      {conflicting.length > 0 && (
        <Notice
          tone="warning"
          icon="source-branch"
          title="Open conflict."
          message={`There is another version of ${formatNames(conflicting)}.`}
        />
      )}
    </ConfirmSheet>
  );
};
