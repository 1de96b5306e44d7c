import { View } from 'react-native';
import { createStyles } from '../Themes/theme';

export const Screen = ({ children }) => {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
};

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
