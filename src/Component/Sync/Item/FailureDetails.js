import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { TOUCH_TARGET } from '../../../Themes/metrics';

/** The cause of a failure under the row of name. actions are Button props. */
export const FailureDetails = ({ name, cause, actions }) => (
  <View style={styles.details}>
    <AppText variant="secondary" color="errorText">
      {cause}
    </AppText>
    <View style={styles.actions}>
      {actions.map(action => (
        <Button
          key={action.label}
          variant="tonal"
          aria-label={`${action.label}: ${name}`}
          style={styles.action}
          {...action}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  details: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minHeight: TOUCH_TARGET },
});
