import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Icon } from '../../../Control/Icon';
import { NumberBox } from '../../../Control/NumberBox';
import { Touchable } from '../../../Control/Touchable';
import { summarizeRow } from '../../../Domain/Form/summarizeRow';
import { validateCover } from '../../../Domain/Form/validateField';
import { hasAdaptation } from '../../../Domain/Species/ratings';
import { hasColumns, hasCover } from '../../../Domain/Species/speciesFields';
import { useIssuesWithin } from '../../../Hooks/useOpenForm';
import { changeField } from '../../../Redux/openSurveyThunks';
import { FONTS, MAX_BAR_FONT_SCALE } from '../../../Themes/typography';
import { joinDetails } from '../../../Utils/format';
import { renderIssueBadge } from '../../Survey/Item/TableItem';
import { RatingBadge } from './RatingBadge';

const NAMES_WIDTH = 130;
const COVER_BOX_WIDTH = 68;

const describeEntry = (field, entry) =>
  joinDetails(
    entry.isUserRated &&
      entry.indicatorStatus !== 'UNKNOWN' &&
      (entry.listedStatus ? `Listed as ${entry.listedStatus}` : 'Own rating'),
    hasAdaptation(entry) && 'Adapted',
    hasColumns(field) && summarizeRow(field, entry),
  );

const EntryNames = ({ field, entry, isDominant }) => {
  const { fontScale } = useWindowDimensions();
  const details = describeEntry(field, entry);
  return (
    <View style={[styles.names, { flexBasis: NAMES_WIDTH * fontScale }]}>
      <AppText variant={field.isFreeText ? 'bodyStrong' : 'scientific'}>
        {entry.scientificName}
      </AppText>
      {Boolean(entry.commonName || isDominant) && (
        <AppText variant="secondary" color="secondaryText">
          {entry.commonName}
          {Boolean(entry.commonName && isDominant) && ' · '}
          {isDominant && (
            <AppText variant="label" color="primary">
              Dominant
            </AppText>
          )}
        </AppText>
      )}
      {Boolean(details) && (
        <AppText variant="secondary" color="secondaryText">
          {details}
        </AppText>
      )}
    </View>
  );
};

const CoverBox = ({ entry, onChange }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <NumberBox
      selectTextOnFocus
      label={`Cover of ${entry.scientificName}`}
      value={entry.coverPct}
      hasError={Boolean(validateCover(entry))}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={{
        width: COVER_BOX_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE),
      }}
      inputStyle={styles.coverInput}
      trailing={
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.unit}
        >
          %
        </AppText>
      }
      onChange={onChange}
    />
  );
};

/** One recorded species. Its cover is edited in place, and the rest on its own screen. */
export const SpeciesEntryRow = memo(
  ({ field, path, entry, isDominant, isEditable, hasRegion }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const issues = useIssuesWithin([...path, entry.id]);
    const needsRating =
      isEditable && hasRegion && !field.isFreeText && !entry.indicatorStatus;

    return (
      <View style={styles.row}>
        <Touchable
          style={[styles.target, hasCover(field) && styles.besideCover]}
          onPress={() =>
            navigation.push('SpeciesEntry', { path, entryId: entry.id })
          }
        >
          <EntryNames field={field} entry={entry} isDominant={isDominant} />
          <View style={styles.badges}>
            {renderIssueBadge(issues)}
            {needsRating && <Badge tone="warning" label="Rate" />}
            <RatingBadge status={entry.indicatorStatus} />
            {!hasCover(field) && (
              <Icon name="chevron-right" color="secondaryText" />
            )}
          </View>
        </Touchable>
        {hasCover(field) && isEditable && (
          <CoverBox
            entry={entry}
            onChange={coverPct =>
              dispatch(changeField([...path, entry.id, 'coverPct'], coverPct))
            }
          />
        )}
        {hasCover(field) && !isEditable && (
          <AppText variant="bodyStrong" style={styles.coverText}>
            {`${entry.coverPct ?? '–'}%`}
          </AppText>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  besideCover: { flexWrap: 'wrap', alignContent: 'center' },
  names: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  coverInput: {
    paddingLeft: 2,
    paddingRight: 2,
    textAlign: 'right',
    fontFamily: FONTS.semiBold,
  },
  unit: { paddingRight: 10 },
  coverText: { minWidth: 48, textAlign: 'right' },
});
