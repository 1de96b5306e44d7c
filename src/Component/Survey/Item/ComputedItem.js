import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Card } from '../../../Control/Card';
import { formatOutput } from '../../../Domain/Form/formatValue';
import { FORMULAS } from '../../../Domain/Formula/formulas';
import { OverrideControl } from './OverrideControl';
import { UnknownItem } from './UnknownItem';

const MAX_LARGE_RESULT_LENGTH = 14;

const MainOutput = ({ field, output, text }) => (
  <View>
    {text === '' ? (
      <AppText color="secondaryText">Not enough data yet</AppText>
    ) : (
      <AppText
        variant={text.length > MAX_LARGE_RESULT_LENGTH ? 'header' : 'result'}
      >
        {text}
      </AppText>
    )}
    {text !== '' &&
      field.outputs.length > 1 &&
      output.label !== field.label && (
        <AppText variant="caption" color="secondaryText">
          {output.label}
        </AppText>
      )}
  </View>
);

/** Shows the first of field.outputs large and the others as rows. */
export const ComputedItem = ({ field, path, value, isReadOnly }) => {
  const [mainOutput, ...otherOutputs] = field.outputs ?? [];
  const getText = output => formatOutput(output, value?.[output.key]);
  return (
    <Card role="group" aria-label={field.label} style={styles.card}>
      <AppText variant="secondary" color="secondaryText">
        {field.label}
      </AppText>
      {!isReadOnly && !FORMULAS[field.formula] && <UnknownItem />}
      {mainOutput && (
        <MainOutput
          field={field}
          output={mainOutput}
          text={getText(mainOutput)}
        />
      )}
      {otherOutputs.filter(getText).map(output => (
        <View key={output.key} style={styles.output}>
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.outputText}
          >
            {output.label}
          </AppText>
          <AppText variant="label" style={styles.outputText}>
            {getText(output)}
          </AppText>
        </View>
      ))}
      {Boolean(field.help) && !isReadOnly && (
        <AppText variant="caption" color="secondaryText">
          {field.help}
        </AppText>
      )}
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
  card: { gap: 6 },
  output: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
  },
  outputText: { flexShrink: 1 },
});
