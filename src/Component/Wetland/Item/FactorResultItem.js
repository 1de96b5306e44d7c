import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Card } from '../../../Control/Card';
import { formatValue } from '../../../Domain/Form/formatValue';
import { OverrideControl } from '../../Survey/Item/OverrideControl';
import { getFindingMark } from '../findingMarks';

/** A yes-or-no finding, the sentence that explains it, and its override. */
export const FactorResultItem = ({ field, path, value, isReadOnly }) => {
  const { tone, icon } = getFindingMark(value?.[field.outputs[0].key]);
  return (
    <Card role="group" aria-label={field.label} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {field.label}
        </AppText>
        <Badge
          tone={tone}
          icon={icon}
          label={formatValue(field, value) || 'Undetermined'}
        />
      </View>
      <AppText variant="secondary" color="secondaryText">
        {[value?.explanation, !isReadOnly && field.help]
          .filter(Boolean)
          .join(' ')}
      </AppText>
      {field.allowsOverride && (
        <OverrideControl
          field={field}
          path={path}
          result={value}
          isReadOnly={isReadOnly}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
