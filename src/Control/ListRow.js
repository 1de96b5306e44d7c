import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A row of a card or sheet. With onPress it ends in a chevron, unless trailing replaces it. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  color = 'text',
  onPress,
  ...containerProps
}) => {
  const Container = onPress ? Touchable : View;
  const chevron = onPress && (
    <Icon name="chevron-right" color="secondaryText" />
  );
  return (
    <Container {...containerProps} style={styles.row} onPress={onPress}>
      {icon ? (
        <Icon name={icon} color={color === 'text' ? 'secondaryText' : color} />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
};

/** The last row of a card, which adds an entry to it. */
export const AddRow = ({ label, ...listRowProps }) => (
  <ListRow
    {...listRowProps}
    icon="plus"
    title={label}
    color="primary"
    trailing={null}
  />
);

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
