import { View } from 'react-native';
import { RADIUS } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Buttons inside a Header that switch its screen's content. tabs is [{ value, label }]. */
export const HeaderTabs = ({ tabs, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(tab.value)}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <AppText
                variant="label"
                color={isSelected ? 'onHeaderSelection' : 'onHeader'}
                adjustsFontSizeToFit
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {tab.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerInset,
  },
  target: { flex: 1, padding: 4 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  selectedTab: { backgroundColor: colors.headerSelection },
}));
