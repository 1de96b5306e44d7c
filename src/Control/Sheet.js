import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import ActionSheet, { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADIUS } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { AppText, MaxFontScaleContext } from './AppText';

const BACKDROP_PROPS = { role: 'button', 'aria-label': 'Dismiss' };
// A chosen action waits for this animation.
const CLOSE_ANIMATION = { duration: 120 };
const RELAYOUT_DELAY_MS = 150;
const MODAL_DISMISSAL_DELAY_MS = 100;

const CloseSheetContext = createContext(null);

/**
 * Returns closeSheet(afterClose, { isImmediate }) for the enclosing Sheet. afterClose runs once the
 * sheet is gone, because iOS cannot present a picker or a second modal over one that is closing.
 * isImmediate skips the animation and that wait, for an action that presents neither.
 */
export const useCloseSheet = () => useContext(CloseSheetContext);

/**
 * The library repositions a sheet only when its content's height changes, which would leave it off
 * screen after a tablet rotates. This view changes that height by a point after each resize.
 */
const RelayoutSpacer = () => {
  const windowHeight = useWindowDimensions().height;
  const [layout, setLayout] = useState({ windowHeight, height: 0 });
  useEffect(() => {
    if (layout.windowHeight === windowHeight) {
      return undefined;
    }
    const timer = setTimeout(
      () => setLayout({ windowHeight, height: 1 - layout.height }),
      RELAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [layout, windowHeight]);
  return <View style={{ height: layout.height }} />;
};

/**
 * The library's own ScrollView passes simultaneousHandlers to gesture-handler 3's ScrollView, which
 * ignores that prop. The sheet's pan gesture would then cancel every scroll.
 */
const SheetScrollView = ({ children }) => {
  const scrollHandlers = useScrollHandlers();
  return (
    <LegacyScrollView
      {...scrollHandlers}
      bounces={false}
      keyboardShouldPersistTaps="handled"
    >
      {/* A sheet that a footer opens does not inherit the footer's limit. */}
      <MaxFontScaleContext value={null}>{children}</MaxFontScaleContext>
    </LegacyScrollView>
  );
};

/** A bottom sheet that opens when it mounts. Its parent unmounts it in onClose. */
export const Sheet = ({
  title,
  titleAccessory,
  hasRows,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const afterCloseRef = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.show();
  }, []);

  const closeSheet = (afterClose, { isImmediate } = {}) => {
    if (isImmediate) {
      onClose();
      afterClose();
    } else {
      afterCloseRef.current = afterClose;
      sheetRef.current?.hide();
    }
  };

  const handleClose = () => {
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = null;
    onClose();
    // The native modal is still presented here, and is dismissed after React commits.
    if (afterClose && Platform.OS === 'ios') {
      setTimeout(afterClose, MODAL_DISMISSAL_DELAY_MS);
    } else {
      afterClose?.();
    }
  };

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      closeAnimationConfig={CLOSE_ANIMATION}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.45}
      safeAreaInsets={insets}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onClose={handleClose}
    >
      <CloseSheetContext value={closeSheet}>
        <SheetScrollView>
          {Boolean(title) && (
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                aria-level={2}
                variant="title"
                style={styles.title}
              >
                {title}
              </AppText>
              {titleAccessory}
            </View>
          )}
          <View style={hasRows ? styles.rows : styles.content}>{children}</View>
        </SheetScrollView>
      </CloseSheetContext>
      <RelayoutSpacer />
    </ActionSheet>
  );
};

const useStyles = createStyles(colors => ({
  sheet: {
    ...CONTENT_COLUMN,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: 8,
    backgroundColor: colors.divider,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingTop: 12,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  content: {
    gap: 12,
    paddingHorizontal: 20,
    paddingTop: 12,
    paddingBottom: 16,
  },
  rows: { paddingHorizontal: 4, paddingVertical: 8 },
}));
