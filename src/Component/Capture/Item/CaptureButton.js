import { Button } from '../../../Control/Button';
import { createStyles } from '../../../Themes/theme';

/** The button that fills an empty point or drawing field. Its accessible name includes the field's. */
export const CaptureButton = ({ field, label, hasError, ...buttonProps }) => {
  const styles = useStyles();
  return (
    <Button
      {...buttonProps}
      variant="tonal"
      label={label}
      aria-label={`${label}: ${field.label}`}
      style={hasError && styles.invalid}
    />
  );
};

const useStyles = createStyles(colors => ({
  invalid: { borderWidth: 2, borderColor: colors.errorText },
}));
