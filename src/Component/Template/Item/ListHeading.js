import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Icon } from '../../../Control/Icon';
import { SectionLabel } from '../../../Control/SectionLabel';
import { Touchable } from '../../../Control/Touchable';
import { CARD_GAP, TOUCH_TARGET } from '../../../Themes/metrics';

/** The heading of a list of itemCount items, with the button that starts and ends reordering. */
export const ListHeading = ({
  title,
  itemCount,
  isReordering,
  onReorderingChange,
}) => (
  <View style={styles.row}>
    <SectionLabel style={styles.title}>{title}</SectionLabel>
    {(itemCount > 1 || isReordering) && (
      <Touchable
        aria-label={isReordering ? 'Finish reordering' : `Reorder ${title}`}
        style={styles.button}
        onPress={() => onReorderingChange(!isReordering)}
      >
        <Icon
          name={isReordering ? 'check' : 'swap-vertical'}
          size={20}
          color="primary"
        />
        <AppText variant="label" color="primary">
          {isReordering ? 'Finish' : 'Reorder'}
        </AppText>
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginVertical: -CARD_GAP,
  },
  title: { flex: 1, paddingTop: 0 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
});
