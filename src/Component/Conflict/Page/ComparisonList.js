import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { ChipBar } from '../../../Control/ChipBar';
import { EmptyState } from '../../../Control/EmptyState';
import { GroupedList } from '../../../Control/GroupedList';
import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { MAX_BAR_FONT_SCALE } from '../../../Themes/typography';
import { sumBy } from '../../../Utils/collections';
import {
  formatDayAndTime,
  formatNumber,
  joinDetails,
} from '../../../Utils/format';
import { ComparisonRow } from '../Item/ComparisonRow';

const countRows = sections => sumBy(sections, ({ rows }) => rows.length);

const ColumnHeading = ({ title, editedAt, color }) => {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {formatDayAndTime(editedAt)}
      </AppText>
    </View>
  );
};

/** Both versions side by side, under headings that stay in view. */
export const ComparisonList = ({
  conflict: { survey, editedAt, sections, attachments },
}) => {
  const styles = useStyles();
  const [filter, setFilter] = useState('differences');
  const differences = sections.map(section => ({
    ...section,
    rows: section.rows.filter(row => row.isDifferent),
  }));
  const groups = filter === 'all' ? sections : differences;
  const chips = [
    {
      value: 'differences',
      label: `Differences ${formatNumber(countRows(differences))}`,
    },
    { value: 'all', label: `All answers ${formatNumber(countRows(sections))}` },
  ];
  const keptStatus = survey.deleted
    ? 'Deleted'
    : SURVEY_STATUSES[survey.status].label;

  return (
    <>
      <View style={styles.toolbar}>
        <ChipBar chips={chips} value={filter} onChange={setFilter} />
        <View style={styles.headings}>
          <ColumnHeading
            title={joinDetails('Kept', keptStatus)}
            editedAt={survey.updatedAt}
            color="successText"
          />
          <ColumnHeading
            title="Conflicting copy"
            editedAt={editedAt}
            color="warningText"
          />
        </View>
      </View>
      {countRows(groups) > 0 ? (
        <GroupedList
          groups={groups}
          renderRow={row => (
            <ComparisonRow comparison={row} photo={attachments[row.photoId]} />
          )}
        />
      ) : (
        <EmptyState
          icon="equal"
          title="No differences"
          message="The survey now has the same answers as the copy."
          action={{
            label: 'Show all answers',
            variant: 'tonal',
            onPress: () => setFilter('all'),
          }}
        />
      )}
    </>
  );
};

const useStyles = createStyles(colors => ({
  toolbar: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  headings: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN + 12,
    paddingBottom: 8,
  },
  column: { flex: 1 },
}));
