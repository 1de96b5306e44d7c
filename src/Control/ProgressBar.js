import { Bar } from 'react-native-progress';
import { useColors } from '../Themes/theme';

/** progress runs from 0 to 1. */
export const ProgressBar = ({ label, progress, color = 'primary' }) => {
  const colors = useColors();
  return (
    <Bar
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(progress * 100)}
      progress={progress}
      width={null}
      height={4}
      borderWidth={0}
      borderRadius={2}
      color={colors[color]}
      unfilledColor={colors.divider}
    />
  );
};
