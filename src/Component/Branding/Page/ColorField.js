import { View } from 'react-native';
import { FieldFrame } from '../../../Control/FieldFrame';
import { Icon } from '../../../Control/Icon';
import { TextBox } from '../../../Control/TextBox';
import { Touchable } from '../../../Control/Touchable';
import {
  BRAND_COLORS,
  chooseColorOnBrand,
  parseHexColor,
} from '../../../Domain/Report/branding';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles, useColors } from '../../../Themes/theme';

/** Swatches and a hex code. value is the text as typed. */
export const ColorField = ({ value, error, onChange }) => {
  const styles = useStyles();
  const { white } = useColors();
  const renderSwatch = ({ value: color, label }) => {
    const isSelected = color === parseHexColor(value);
    return (
      <Touchable
        key={color}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        style={[styles.swatch, { backgroundColor: color }]}
        onPress={() => onChange(color)}
      >
        {isSelected && (
          <Icon
            name="check"
            color={chooseColorOnBrand(color) === white ? 'white' : 'black'}
          />
        )}
      </Touchable>
    );
  };
  return (
    <FieldFrame label="Color" error={error}>
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {BRAND_COLORS.map(renderSwatch)}
      </View>
      <TextBox
        label="Hex code"
        unit="hex code"
        value={value}
        hasError={Boolean(error)}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={onChange}
      />
    </FieldFrame>
  );
};

const useStyles = createStyles(colors => ({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 6,
    marginBottom: 4,
  },
  swatch: {
    width: '18.5%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.input,
  },
}));
