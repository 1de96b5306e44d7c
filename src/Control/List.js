import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentInset } from '../Themes/layout';
import { CARD_GAP, SCREEN_MARGIN } from '../Themes/metrics';

const FLOATING_BUTTON_CLEARANCE = 88;
// FlashList would otherwise keep a new first item scrolled out of view.
const CONTENT_POSITION = { disabled: true };

// The phones' default. It is the distance, in points, that is rendered past each edge.
const DRAW_DISTANCE = 250;
// FlashList measures after each batch of its first screenful, and its default batch is 2 rows.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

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
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_RENDER_OPTIONS}
      contentContainerStyle={padding}
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({ cardGap: { height: CARD_GAP } });
