import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Card, Divider } from '../../../Control/Card';
import { Icon } from '../../../Control/Icon';
import { IconTile } from '../../../Control/IconTile';
import { Touchable } from '../../../Control/Touchable';
import { getDiscipline } from '../../../Domain/Project/disciplines';
import { formatCount, formatNumber, joinDetails } from '../../../Utils/format';

const STATUS_BADGES = {
  active: { label: 'Active', tone: 'success' },
  archived: { label: 'Archived', tone: 'neutral' },
  accessLost: { label: 'No access', tone: 'error' },
};

export const ProjectCard = ({
  project,
  surveyCount,
  unsyncedCount,
  onPress,
}) => (
  <Touchable onPress={onPress}>
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={getDiscipline(project.discipline).icon} />
        <View style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
            {project.client || getDiscipline(project.discipline).label}
          </AppText>
        </View>
        <Icon name="chevron-right" color="secondaryText" />
      </View>
      <Divider />
      <View style={styles.details}>
        <AppText
          variant="secondary"
          color="secondaryText"
          style={styles.counts}
        >
          {joinDetails(formatCount(surveyCount, 'survey'), project.state)}
        </AppText>
        {unsyncedCount > 0 && (
          <Badge
            tone="warning"
            icon="cloud-upload-outline"
            label={`${formatNumber(unsyncedCount)} unsynced`}
          />
        )}
        <Badge
          {...STATUS_BADGES[
            project.isAccessLost ? 'accessLost' : project.status
          ]}
        />
      </View>
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  counts: { flexGrow: 1 },
});
