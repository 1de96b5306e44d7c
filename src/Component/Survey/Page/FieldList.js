import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { KeyboardScrollView } from '../../../Control/FormScrollView';
import {
  CARD_GAP,
  CONTENT_COLUMN,
  RADIUS,
  SCREEN_MARGIN,
} from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { SectionLabel } from '../../../Control/SectionLabel';
import { getFieldItem } from '../fieldItems';
import { FormField } from './FormField';

const SCROLL_RETRY_DELAY_MS = 100;
const INPUTS_PER_SCREEN = 6;

const getFieldKey = field => field.key;
const renderScrollView = scrollViewProps => (
  <KeyboardScrollView {...scrollViewProps} />
);

/** Adjacent fields share a card, unless one draws its own or the second starts a heading. */
const shareCard = (first, second) =>
  Boolean(first && second) &&
  !getFieldItem(first).hasOwnCard &&
  !getFieldItem(second).hasOwnCard &&
  !second.heading;

/** Estimates how many of fields fill a screen. A field with its own card counts as two inputs. */
const countFirstScreenFields = fields => {
  let inputCount = 0;
  let fieldCount = 0;
  while (inputCount < INPUTS_PER_SCREEN && fieldCount < fields.length) {
    inputCount += getFieldItem(fields[fieldCount]).hasOwnCard ? 2 : 1;
    fieldCount += 1;
  }
  return fieldCount;
};

/**
 * The visible fields of one section or row. It scrolls to scrollTarget.key whenever scrollTarget is
 * a new object. This is a FlatList because FlashList would recycle a focused input.
 */
export const FieldList = ({ fields, parentPath, header, scrollTarget }) => {
  const styles = useStyles();
  const listRef = useRef(null);
  const retryTimer = useRef(null);
  const targetIndex = fields.findIndex(
    field => field.key === scrollTarget?.key,
  );

  const scrollToIndex = index =>
    listRef.current?.scrollToIndex({ index, viewOffset: SCREEN_MARGIN });

  useEffect(() => {
    if (targetIndex >= 0) {
      scrollToIndex(targetIndex);
    }
    return () => clearTimeout(retryTimer.current);
  }, [scrollTarget, targetIndex]);

  // The list can scroll only to a field that it has measured, so approach it and try again.
  const handleScrollFailure = ({ index, averageItemLength }) => {
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    retryTimer.current = setTimeout(
      () => scrollToIndex(index),
      SCROLL_RETRY_DELAY_MS,
    );
  };

  const renderField = ({ item: field, index }) => {
    const cardStyle = [
      styles.segment,
      !shareCard(fields[index - 1], field) && styles.firstSegment,
      !shareCard(field, fields[index + 1]) && styles.lastSegment,
    ];
    return (
      <>
        {Boolean(field.heading) && (
          <SectionLabel style={styles.heading}>{field.heading}</SectionLabel>
        )}
        <View
          style={getFieldItem(field).hasOwnCard ? styles.ownCard : cardStyle}
        >
          <FormField field={field} parentPath={parentPath} />
        </View>
      </>
    );
  };

  return (
    <FlatList
      ref={listRef}
      testID="fieldList"
      data={fields}
      keyExtractor={getFieldKey}
      renderItem={renderField}
      renderScrollComponent={renderScrollView}
      removeClippedSubviews={false}
      initialNumToRender={countFirstScreenFields(fields)}
      maxToRenderPerBatch={4}
      windowSize={7}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      onScrollToIndexFailed={handleScrollFailure}
    />
  );
};

const useStyles = createStyles(colors => ({
  content: { ...CONTENT_COLUMN, padding: SCREEN_MARGIN },
  heading: { marginBottom: 8 },
  ownCard: { marginBottom: CARD_GAP },
  segment: {
    paddingHorizontal: 16,
    paddingBottom: 16,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSegment: {
    paddingTop: 16,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    marginBottom: CARD_GAP,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
