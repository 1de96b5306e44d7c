import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Touchable } from '../../../Control/Touchable';

/** A photo's or document's row: a pressable picture, title, details and badge, then children as buttons. */
export const FileRow = ({
  picture,
  title,
  details,
  badge,
  onPress,
  children,
}) => (
  <View style={[styles.row, !children && styles.rowWithoutButtons]}>
    <Touchable style={styles.summary} onPress={onPress}>
      {picture}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(details) && (
          <AppText variant="secondary" color="secondaryText">
            {details}
          </AppText>
        )}
        {badge}
      </View>
    </Touchable>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  rowWithoutButtons: { paddingRight: 16 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
