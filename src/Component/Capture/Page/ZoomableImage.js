import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { EmptyState } from '../../../Control/EmptyState';
import { IconButton } from '../../../Control/IconButton';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { useZoomGestures } from '../useZoomGestures';

const UNMEASURED = { width: 1, height: 1 };
// Android would otherwise decode the image at the size of its view, which blurs when zoomed.
const RESIZE_MULTIPLIER = 3;

export const ZoomableImage = ({ uri, label, onSwipe }) => {
  const styles = useStyles();
  const [frame, setFrame] = useState(UNMEASURED);
  const [image, setImage] = useState(UNMEASURED);
  const [isDamaged, setIsDamaged] = useState(false);
  const { gesture, imageStyle, toggleZoom } = useZoomGestures(
    { image, frame },
    onSwipe,
  );

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setImage({ width, height }),
      () => setIsDamaged(true),
    );
  }, [uri]);

  if (isDamaged) {
    return (
      <EmptyState
        icon="image-broken-variant"
        tone="error"
        title="This image cannot be shown"
        message="Its file is damaged."
      />
    );
  }
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, imageStyle]}>
            <Image
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="resize"
              resizeMultiplier={RESIZE_MULTIPLIER}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom"
        color="white"
        style={styles.zoomButton}
        onPress={() => toggleZoom({ x: frame.width / 2, y: frame.height / 2 })}
      />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  fill: { flex: 1 },
  zoomButton: {
    position: 'absolute',
    top: 8,
    right: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));
