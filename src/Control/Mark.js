import Svg, { Path } from 'react-native-svg';
import { MARK } from '../Themes/mark';
import { useColors } from '../Themes/theme';

export const Mark = ({ size = MARK.size, color = 'onHeader' }) => {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK.size} ${MARK.size}`}
    >
      <Path
        d={MARK.path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
};
