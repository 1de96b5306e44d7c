import { View } from 'react-native';
import { createStyles } from '../../../Themes/theme';

/** A square in the color of a Munsell chip. */
export const Swatch = ({ chip, size = 32 }) => {
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={`${chip.name} swatch`}
      style={[
        styles.swatch,
        { width: size, height: size, backgroundColor: chip.hex },
      ]}
    />
  );
};

const useStyles = createStyles(colors => ({
  swatch: { borderRadius: 8, borderWidth: 1, borderColor: colors.divider },
}));
