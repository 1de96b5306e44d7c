import { Icon } from '../../../Control/Icon';
import { ListRow } from '../../../Control/ListRow';
import { formatNumber } from '../../../Utils/format';
import { countUnavailableFiles } from '../describeOfflineStatus';

const describeCounts = counts => {
  const { totalCount, storedCount } = counts;
  if (totalCount === 0) {
    return 'None in this project';
  }
  const storedText = `${formatNumber(storedCount)} of ${formatNumber(
    totalCount,
  )} on this phone`;
  const unavailableCount = countUnavailableFiles(counts);
  return unavailableCount > 0
    ? `${storedText}\n${formatNumber(
        unavailableCount,
      )} not yet uploaded from another phone`
    : storedText;
};

/** counts is one entry of loadOfflineStatus's fileCounts. */
export const FileCountRow = ({ icon, title, counts }) => {
  const statusIcon =
    counts.storedCount === counts.totalCount ? (
      <Icon name="check-circle" color="primary" />
    ) : (
      <Icon name="cloud-outline" color="warningText" />
    );
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={describeCounts(counts)}
      trailing={counts.totalCount > 0 && statusIcon}
    />
  );
};
