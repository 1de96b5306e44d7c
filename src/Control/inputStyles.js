import { CONTROL_HEIGHT, RADIUS } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';

/** The border and fill that every input shares. */
export const useInputStyles = createStyles(colors => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.errorText },
}));
