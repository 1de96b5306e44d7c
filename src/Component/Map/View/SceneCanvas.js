import { memo } from 'react';
import Svg, { Circle, Rect, Text } from 'react-native-svg';
import { useMapColors } from '../../../Themes/mapColors';
import { useColors } from '../../../Themes/theme';
import { FONTS } from '../../../Themes/typography';
import { BasePaths } from './BasePaths';
import { TilePaths } from './TilePaths';

const LABEL_STYLES = {
  marker: { color: 'text', fontFamily: FONTS.semiBold, fontSize: 13 },
  city: {
    hasDot: true,
    color: 'secondaryText',
    fontFamily: FONTS.semiBold,
    fontSize: 13,
  },
  town: {
    hasDot: true,
    color: 'secondaryText',
    fontFamily: FONTS.regular,
    fontSize: 12,
  },
  area: {
    color: 'inputBorder',
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    letterSpacing: 1,
  },
};
// Centers capital letters on a label's y.
const BASELINE_OFFSET = 4.5;
const DOT_CLEARANCE = 11;

const listOverlayPaints = ({ color, isOutlined }, mapColors) => [
  ...(isOutlined
    ? [{ path: 'outline', stroke: color, width: 2.5, dashes: [9, 5] }]
    : [
        { path: 'fill', fill: color, fillOpacity: 0.25 },
        { path: 'outline', stroke: color, width: 1.75 },
      ]),
  { path: 'line', stroke: color, width: 3 },
  { path: 'dot', stroke: mapColors.markerRing, width: 12 },
  { path: 'dot', stroke: color, width: 9 },
];

// Keeps a line apart from imagery of its own color.
const listCasingPaints = ({ markerRing }) => [
  { path: 'outline', stroke: markerRing, width: 5 },
  { path: 'line', stroke: markerRing, width: 6 },
];

const listHighlightPaints = ({ highlight }) => [
  { path: 'fill', fill: highlight, fillOpacity: 0.08 },
  { path: 'outline', stroke: highlight, width: 2.5 },
  { path: 'line', stroke: highlight, width: 4 },
  { path: 'dot', stroke: highlight, width: 14 },
];

const Label = ({ label: { text, kind, x, y, anchor } }) => {
  const colors = useColors();
  const { halo } = useMapColors();
  const { color, hasDot, ...font } = LABEL_STYLES[kind];
  const textProps = {
    ...font,
    x,
    y: hasDot ? y - DOT_CLEARANCE : y + BASELINE_OFFSET,
    textAnchor: anchor,
  };
  return (
    <>
      {hasDot && <Circle cx={x} cy={y} r={2.5} fill={colors[color]} />}
      <Text
        {...textProps}
        fill={halo}
        stroke={halo}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
};

/**
 * Draws a scene's base map, its overlays and labels, or both. Overlays without the base lie over
 * imagery. selectedFeature is a feature from findTapTargets.
 */
export const SceneCanvas = memo(
  ({ scene, hasBase, hasOverlays, selectedFeature }) => {
    const mapColors = useMapColors();
    const { width, height } = scene.viewport;
    const casingPaints = hasBase ? [] : listCasingPaints(mapColors);
    return (
      <Svg aria-hidden width={width} height={height}>
        {hasBase && (
          <>
            {!scene.isSiteScale && (
              <Rect width={width} height={height} fill={mapColors.water} />
            )}
            <BasePaths scene={scene} />
          </>
        )}
        {hasOverlays && (
          <>
            {scene.overlays.map(overlay => (
              <TilePaths
                key={overlay.id}
                drawing={overlay.drawing}
                paints={[
                  ...casingPaints,
                  ...listOverlayPaints(overlay, mapColors),
                ]}
              />
            ))}
            {selectedFeature && (
              <TilePaths
                drawing={selectedFeature.overlay.index.getFeatureDrawing(
                  scene.viewport,
                  selectedFeature.properties,
                )}
                paints={listHighlightPaints(mapColors)}
              />
            )}
            {scene.labels.map(label => (
              <Label key={label.key} label={label} />
            ))}
          </>
        )}
      </Svg>
    );
  },
);
