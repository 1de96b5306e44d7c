import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { RowCard } from '../../../Control/Card';
import { createStyles } from '../../../Themes/theme';

/** The card of a field with hasOwnCard: its label, a detail at the right, its help, then rows. */
export const FieldCard = ({
  field,
  detail,
  isReadOnly,
  hasError,
  children,
}) => {
  const styles = useStyles();
  return (
    <RowCard
      role="group"
      aria-label={field.label}
      style={hasError && styles.invalid}
    >
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {field.required && !isReadOnly ? `${field.label} *` : field.label}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="secondary" color="secondaryText">
              {detail}
            </AppText>
          )}
        </View>
        {Boolean(field.help) && !isReadOnly && (
          <AppText variant="caption" color="secondaryText">
            {field.help}
          </AppText>
        )}
      </View>
      {children}
    </RowCard>
  );
};

const useStyles = createStyles(colors => ({
  invalid: { borderColor: colors.errorText },
  heading: { gap: 2, paddingHorizontal: 16, paddingVertical: 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
