import { G, Path } from 'react-native-svg';

/**
 * Draws a result of joinTilePaths. Each of paints names one of its paths and has that Path's props,
 * with the stroke's width and dashes in points.
 */
export const TilePaths = ({ drawing: { paths, origin, scale }, paints }) => (
  <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
    {paints.map(
      ({ path, width = 0, dashes, ...pathProps }, index) =>
        paths[path] && (
          <Path
            key={index}
            d={paths[path]}
            fill="none"
            strokeWidth={width / scale}
            strokeDasharray={dashes?.map(length => length / scale)}
            strokeLinecap={dashes ? 'butt' : 'round'}
            strokeLinejoin="round"
            {...pathProps}
          />
        ),
    )}
  </G>
);
