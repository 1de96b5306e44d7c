import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../Control/Icon';
import { useThumbnail } from '../../../Hooks/useMediaFile';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';

/** A square thumbnail of a photo or an image document. It never loads the original. */
export const PhotoThumbnail = ({ photo, size }) => {
  const styles = useStyles();
  const { uri, error } = useThumbnail(photo);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image
          testID="thumbnail"
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={error ? 'cloud-off-outline' : 'image-outline'}
          color="secondaryText"
        />
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.neutralFill,
  },
}));
