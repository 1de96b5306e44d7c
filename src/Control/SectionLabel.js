import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export const SectionLabel = ({ children, style }) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="label"
    color="secondaryText"
    style={[styles.label, style]}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingTop: 4 },
});
