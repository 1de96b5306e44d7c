import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { findCrossings } from '../../../Domain/Map/boundary';
import { locatePosition } from '../../../Domain/Map/camera';
import { measureDistance } from '../../../Domain/Map/hitTest';
import { useMapColors } from '../../../Themes/mapColors';
import { useColors } from '../../../Themes/theme';
import { MapSymbol } from './MapSymbol';

const FLAG_SIZES = { crowded: 13, numbered: 29, selected: 37 };

/** Returns whether each of points has room for a number, given the numbered points before it. */
const chooseNumberedPoints = points => {
  const numberedPoints = [];
  return points.map(point => {
    const hasRoom = numberedPoints.every(
      other => measureDistance(point, other) >= FLAG_SIZES.numbered,
    );
    if (hasRoom) {
      numberedPoints.push(point);
    }
    return hasRoom;
  });
};

const Edges = memo(({ viewport, boundary, points }) => {
  const colors = useColors();
  const { markerRing, boundary: fillColor } = useMapColors();
  const isPolygon = boundary.shape === 'polygon';
  const edgeProps = {
    d: `M${points
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}${isPolygon ? 'Z' : ''}`,
    strokeLinejoin: 'round',
  };
  return (
    <Svg
      aria-hidden
      width={viewport.width}
      height={viewport.height}
      style={StyleSheet.absoluteFill}
    >
      <Path
        {...edgeProps}
        fill={isPolygon ? fillColor : 'none'}
        fillOpacity={0.28}
        stroke={markerRing}
        strokeWidth={5}
      />
      <Path
        {...edgeProps}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
      />
      {findCrossings(boundary).map((crossing, index) => {
        const { x, y } = locatePosition(viewport, crossing);
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={20}
            fill="none"
            stroke={colors.warningAccent}
            strokeWidth={4}
          />
        );
      })}
    </Svg>
  );
});

/** A boundary's edges and numbered flags, with a ring where two edges cross. */
export const BoundaryShape = ({
  viewport,
  boundary,
  selectedIndex,
  onActivateFlag,
}) => {
  const colors = useColors();
  const points = useMemo(
    () => boundary.flags.map(flag => locatePosition(viewport, flag)),
    [boundary, viewport],
  );
  const isNumbered = useMemo(() => chooseNumberedPoints(points), [points]);

  const describeFlag = index => {
    const text = String(index + 1);
    if (index === selectedIndex) {
      return {
        size: FLAG_SIZES.selected,
        color: colors.warningAccent,
        textColor: 'black',
        text,
      };
    }
    return isNumbered[index]
      ? { size: FLAG_SIZES.numbered, color: colors.primary, text }
      : { size: FLAG_SIZES.crowded, color: colors.primary };
  };

  const symbols = boundary.flags.map((flag, index) => ({
    id: flag.id,
    point: points[index],
    label: `Flag ${index + 1}`,
    onActivate: onActivateFlag && (() => onActivateFlag(flag)),
    ...describeFlag(index),
  }));

  return (
    <>
      <Edges viewport={viewport} boundary={boundary} points={points} />
      {symbols
        .sort((first, second) => first.size - second.size)
        .map(({ id, ...symbolProps }) => (
          <MapSymbol key={id} {...symbolProps} />
        ))}
    </>
  );
};
