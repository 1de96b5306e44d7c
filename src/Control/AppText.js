import { Text } from 'react-native';
import { createStyles } from '../Themes/theme';
import { TEXT_VARIANTS } from '../Themes/typography';

/** Text in a named variant and a named color token. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) => {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <Text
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
