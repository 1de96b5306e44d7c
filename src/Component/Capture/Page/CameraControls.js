import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../Control/AppText';
import { Touchable } from '../../../Control/Touchable';
import { CONTENT_COLUMN, RADIUS } from '../../../Themes/metrics';
import { createStyles, useColors } from '../../../Themes/theme';
import { PhotoThumbnail } from '../Item/PhotoThumbnail';

const THUMBNAIL_SIZE = 56;

export const CameraControls = ({
  lastPhoto,
  isBusy,
  onEditLastPhoto,
  onTakePhoto,
  onDone,
}) => {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.row, { marginBottom: insets.bottom }]}>
      <View style={styles.side}>
        {lastPhoto && (
          <Touchable
            aria-label="Caption the last photo"
            style={styles.centered}
            onPress={onEditLastPhoto}
          >
            <PhotoThumbnail photo={lastPhoto} size={THUMBNAIL_SIZE} />
            <AppText variant="captionStrong" color="white">
              Caption
            </AppText>
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={isBusy}
        style={styles.shutter}
        onPress={onTakePhoto}
      >
        <View style={[styles.shutterDisc, styles.centered]}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.black} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <Touchable style={styles.centered} onPress={onDone}>
          <AppText variant="header" color="white">
            Done
          </AppText>
        </Touchable>
      </View>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 20,
  },
  side: { flex: 1, alignItems: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  shutter: {
    width: 80,
    height: 80,
    padding: 4,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: RADIUS.pill,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.white,
  },
}));
