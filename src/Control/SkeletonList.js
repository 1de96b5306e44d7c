import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { CARD_GAP, CONTENT_COLUMN, SCREEN_MARGIN } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { Card } from './Card';

const TITLE_WIDTHS = ['70%', '55%', '80%', '60%'];
// Most loads finish sooner, and their placeholders would only flash and delay the content.
const DISPLAY_DELAY_MS = 200;

export const SkeletonList = () => {
  const styles = useStyles();
  const [isDisplayed, setIsDisplayed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDisplayed(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // @rneui's Skeleton starts an animation loop that it never stops, even with animation="none".
  const renderBlock = (width, height) => (
    <View style={[styles.block, { width, height }]} />
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {isDisplayed &&
        TITLE_WIDTHS.map(width => (
          <Card key={width} aria-hidden style={styles.card}>
            {renderBlock(48, 48)}
            <View style={styles.lines}>
              {renderBlock(width, 16)}
              {renderBlock('40%', 12)}
            </View>
          </Card>
        ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  list: {
    ...CONTENT_COLUMN,
    flex: 1,
    gap: CARD_GAP,
    padding: SCREEN_MARGIN,
    overflow: 'hidden',
  },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 8 },
  block: { borderRadius: 8, backgroundColor: colors.neutralFill },
}));
