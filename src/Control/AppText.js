import { createContext, useContext } from 'react';
import { Text } from 'react-native';
import { createStyles } from '../Themes/theme';
import { MAX_VARIANT_FONT_SCALES, TEXT_VARIANTS } from '../Themes/typography';

/** The maxFontSizeMultiplier of each AppText inside it, or null for that of its variant. */
export const MaxFontScaleContext = createContext(null);

/** Text in a named variant and a named color token. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) => {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale ?? MAX_VARIANT_FONT_SCALES[variant]}
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], style]}
    />
  );
};

const useVariantStyles = createStyles(() => ({ ...TEXT_VARIANTS }));

const useColorStyles = createStyles(colors =>
  Object.fromEntries(
    Object.entries(colors)
      .filter(([, color]) => typeof color === 'string')
      .map(([token, color]) => [token, { color }]),
  ),
);
