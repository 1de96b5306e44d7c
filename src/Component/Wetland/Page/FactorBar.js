import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Touchable } from '../../../Control/Touchable';
import { findFieldAt } from '../../../Domain/Form/paths';
import { summarizeSurvey } from '../../../Domain/Survey/summary';
import { isPending } from '../../../Domain/Wetland/reviewIndicators';
import { useFormSelector } from '../../../Hooks/useOpenForm';
import { getFindingMark } from '../findingMarks';

const selectFactors = ({ template, values }) =>
  (template.properties.factors ?? []).flatMap(
    ({ label, field: key, findingsField }) => {
      // A copy of the template may have removed the field.
      const output = findFieldAt(template.fields, [key])?.outputs[0];
      if (!output) {
        return [];
      }
      const hasPendingSuggestion =
        values[findingsField]?.suggestions.some(isPending);
      return {
        key,
        label,
        ...getFindingMark(values[key]?.[output.key], hasPendingSuggestion),
      };
    },
  );

const selectConclusion = ({ template, values }) => {
  const text = summarizeSurvey(template, values) || 'Undetermined';
  return values[template.properties.summaryField]?.calculated
    ? `${text} (overridden)`
    : text;
};

const Conclusion = () => (
  <AppText
    role="status"
    variant="secondary"
    color="secondaryText"
    style={styles.conclusion}
  >
    Conclusion:{' '}
    <AppText variant="label">{useFormSelector(selectConclusion)}</AppText>
  </AppText>
);

/** Keeps the template's properties.factors and its conclusion in view. A press shows that result. */
export const FactorBar = ({ onShowField }) => {
  const factors = useFormSelector(selectFactors) ?? [];
  if (factors.length === 0) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Conclusion />
      <View style={styles.factors}>
        {factors.map(({ key, label, tone, icon, state }) => (
          <Touchable
            key={key}
            aria-label={`${label}, ${state}`}
            style={styles.target}
            onPress={() => onShowField(key)}
          >
            <Badge label={label} tone={tone} icon={icon} style={styles.badge} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The touch targets are taller than the badges, so they supply the spacing.
  bar: { marginTop: -4, marginBottom: -10 },
  conclusion: { textAlign: 'center' },
  factors: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { flexGrow: 1, justifyContent: 'center' },
  badge: { minHeight: 32, paddingHorizontal: 6, borderRadius: 16 },
});
