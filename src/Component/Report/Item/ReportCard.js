import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { RowCard } from '../../../Control/Card';
import { OptionalIconTile } from '../../../Control/IconTile';
import { ListRow } from '../../../Control/ListRow';
import {
  formatBytes,
  formatCount,
  formatDayAndTime,
  joinDetails,
} from '../../../Utils/format';

/** report is a row of listReports. */
export const ReportCard = ({ report, onPress }) => (
  <RowCard>
    <ListRow
      title={report.title}
      subtitle={joinDetails(
        formatDayAndTime(report.createdAt),
        report.authorName,
      )}
      leading={<OptionalIconTile icon="file-document-outline" />}
      onPress={onPress}
    />
    <View style={styles.details}>
      <AppText variant="secondary" color="secondaryText" style={styles.counts}>
        {joinDetails(
          formatCount(report.surveyIds.length, 'survey'),
          formatCount(report.pageCount, 'page'),
          formatBytes(report.sizeBytes),
        )}
      </AppText>
      {report.options.includesConfidentialLocations && (
        <Badge label="Confidential" icon="shield-lock-outline" tone="error" />
      )}
      {report.isDownloaded && (
        <Badge label="On phone" icon="check" tone="success" />
      )}
    </View>
  </RowCard>
);

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  counts: { flexGrow: 1, flexShrink: 1 },
});
