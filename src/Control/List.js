import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../Themes/metrics';

const FLOATING_BUTTON_CLEARANCE = 88;
// FlashList would otherwise keep a new first item scrolled out of view.
const CONTENT_POSITION = { disabled: true };

const getItemId = item => item.id;

export const CardGap = () => <View style={styles.cardGap} />;

/** A virtualized list inside the screen margins that scrolls clear of a floating button. */
export const List = ({ topPadding = SCREEN_MARGIN, ...flashListProps }) => {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const padding = {
    paddingHorizontal:
      SCREEN_MARGIN + Math.max(0, width - MAX_CONTENT_WIDTH) / 2,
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
