import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentInset } from '../Themes/layout';
import { CARD_GAP, SCREEN_MARGIN } from '../Themes/metrics';

const FLOATING_BUTTON_CLEARANCE = 88;
// FlashList would otherwise keep a new first item scrolled out of view.
const CONTENT_POSITION = { disabled: true };

const getItemId = item => item.id;

export const CardGap = () => <View style={styles.cardGap} />;

/** A virtualized list inside the screen margins that scrolls clear of a floating button. */
export const List = ({ topPadding = SCREEN_MARGIN, ...flashListProps }) => {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingHorizontal: useContentInset(),
    paddingTop: topPadding,
    paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
  };
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={padding}
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({ cardGap: { height: CARD_GAP } });
