import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Card } from '../../../Control/Card';
import { OptionalIconTile } from '../../../Control/IconTile';
import { Notice } from '../../../Control/Notice';
import { getDiscipline } from '../../../Domain/Project/disciplines';
import { CARD_GAP } from '../../../Themes/metrics';
import { formatCount, joinDetails } from '../../../Utils/format';

/** What a form is for and what it is based on. */
export const TemplateSummary = ({ template }) => {
  const { description, source, edition, isConfidential, isRetired } =
    template.properties;
  const discipline = getDiscipline(template.discipline);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <OptionalIconTile icon={discipline.icon} />
        <AppText variant="bodyStrong" style={styles.description}>
          {description || discipline.label}
        </AppText>
      </View>
      {Boolean(source) && (
        <AppText variant="secondary" color="secondaryText">
          {`Based on: ${joinDetails(source, edition)}`}
        </AppText>
      )}
      <View style={styles.badges}>
        <Badge label={template.builtIn ? 'Built in' : 'Custom'} />
        <Badge label={formatCount(template.fields.length, 'field')} />
        {isConfidential && (
          <Badge tone="warning" icon="lock-outline" label="Confidential" />
        )}
        {isRetired && <Badge icon="archive-outline" label="Retired" />}
      </View>
      {Boolean(template.syncError) && (
        <Notice
          tone="error"
          title="The server refused this version."
          message={template.syncError}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: CARD_GAP },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  description: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
