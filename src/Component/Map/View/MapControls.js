import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, MaxFontScaleContext } from '../../../Control/AppText';
import { IconButton } from '../../../Control/IconButton';
import { MAX_ZOOM, MIN_ZOOM } from '../../../Domain/Map/camera';
import { SITE_SCALE_ZOOM } from '../../../Domain/Map/scene';
import { useMapColors } from '../../../Themes/mapColors';
import {
  CARD_GAP,
  CONTENT_COLUMN,
  RADIUS,
  TOUCH_TARGET,
} from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { MAX_BAR_FONT_SCALE } from '../../../Themes/typography';
import { AccuracyPill } from '../../Capture/Page/AccuracyPill';
import { GnssStatusSheet } from '../../Capture/Page/GnssStatusSheet';
import { ScaleBar } from './ScaleBar';

const POSITION_ZOOM = 17;
const MAX_PANEL_WIDTH = 480;
// On a shorter map, a card lifts the accuracy pill up to the buttons.
const MIN_TALL_MAP_HEIGHT = 640;

/**
 * What floats over a MapView: its buttons, the scale bar and the accuracy pill. notice appears at
 * the top, and children at the bottom, bottomInset above the edge.
 */
export const MapControls = ({
  map,
  gnss,
  fitLabel,
  notice,
  bottomInset = 0,
  onFit,
  onOpenLayers,
  children,
}) => {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const [isGnssSheetOpen, setIsGnssSheetOpen] = useState(false);
  const openGnssSheet = () => setIsGnssSheetOpen(true);
  const { readoutFill } = useMapColors();
  const { zoom } = map.camera;
  const isCrowded =
    Boolean(children) && map.viewport.height < MIN_TALL_MAP_HEIGHT;

  const buttons = [
    onOpenLayers && {
      icon: 'layers-outline',
      label: 'Layers',
      onPress: onOpenLayers,
    },
    {
      icon: 'plus',
      label: 'Zoom in',
      disabled: zoom >= MAX_ZOOM,
      onPress: () => map.changeZoom(1),
    },
    {
      icon: 'minus',
      label: 'Zoom out',
      disabled: zoom <= MIN_ZOOM,
      onPress: () => map.changeZoom(-1),
    },
    {
      icon: 'crosshairs-gps',
      label: 'Show my position',
      onPress: gnss.fix
        ? () => map.centerPosition(gnss.fix, POSITION_ZOOM)
        : openGnssSheet,
    },
    { icon: 'fit-to-screen-outline', label: fitLabel, onPress: onFit },
  ].filter(Boolean);

  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={[styles.overlay, styles.top, { left, right }]}>
        <View style={styles.notice}>{notice}</View>
        <View style={styles.buttons}>
          {buttons.map(button => (
            <IconButton
              key={button.label}
              {...button}
              color="text"
              style={styles.button}
            />
          ))}
        </View>
      </View>
      <View style={[styles.overlay, { left, right, bottom: bottomInset }]}>
        <View style={[styles.readouts, isCrowded && styles.besideButtons]}>
          <ScaleBar camera={map.camera} />
          <AccuracyPill gnss={gnss} onPress={openGnssSheet} />
        </View>
        {zoom < SITE_SCALE_ZOOM && (
          <AppText
            variant="caption"
            color="secondaryText"
            style={[styles.credit, { backgroundColor: readoutFill }]}
          >
            US Census · Natural Earth · GeoNames
          </AppText>
        )}
        {children && <View style={styles.panel}>{children}</View>}
      </View>
      {isGnssSheetOpen && (
        <GnssStatusSheet
          gnss={gnss}
          onClose={() => setIsGnssSheetOpen(false)}
        />
      )}
    </MaxFontScaleContext>
  );
};

const useStyles = createStyles(colors => ({
  overlay: {
    position: 'absolute',
    gap: 8,
    padding: CARD_GAP,
    pointerEvents: 'box-none',
  },
  top: {
    top: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  notice: {
    flex: 1,
    maxWidth: MAX_PANEL_WIDTH,
    gap: 8,
    pointerEvents: 'box-none',
  },
  buttons: { gap: 8 },
  button: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  readouts: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  besideButtons: { marginRight: TOUCH_TARGET + 4 },
  credit: {
    alignSelf: 'flex-start',
    marginTop: -4,
    paddingHorizontal: 6,
    borderRadius: 6,
    pointerEvents: 'none',
  },
  panel: {
    ...CONTENT_COLUMN,
    maxWidth: MAX_PANEL_WIDTH,
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
