import { StyleSheet, View } from 'react-native';
import { ChipBar } from '../../../Control/ChipBar';
import { SearchBox } from '../../../Control/SearchBox';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../../../Themes/metrics';
import { formatNumber } from '../../../Utils/format';

const MIN_SEARCHABLE_SURVEY_COUNT = 20;
const FILTER_LABELS = {
  all: 'All',
  draft: 'Drafts',
  submitted: 'Submitted',
  returned: 'Returned',
  approved: 'Approved',
  conflict: 'Conflicts',
};
const REVIEWER_FILTER_LABELS = { ...FILTER_LABELS, submitted: 'To review' };

const buildChips = (counts, isReviewer) =>
  Object.entries(isReviewer ? REVIEWER_FILTER_LABELS : FILTER_LABELS)
    .filter(([filter]) => counts[filter] > 0)
    .map(([filter, label]) => ({
      value: filter,
      label: `${label} ${formatNumber(counts[filter])}`,
    }));

/** The status chips and search box above a list of surveys. counts comes from listSurveys. */
export const SurveyFilters = ({
  counts,
  isReviewer,
  filter,
  query,
  onFilterChange,
  onQueryChange,
}) => (
  <>
    <ChipBar
      chips={buildChips(counts, isReviewer)}
      value={filter}
      onChange={onFilterChange}
    />
    {filter !== 'conflict' &&
      (counts.all >= MIN_SEARCHABLE_SURVEY_COUNT || query !== '') && (
        <View style={styles.search}>
          <SearchBox
            label="Search by name, form or author"
            placeholder="Name, form or author"
            value={query}
            onChangeText={onQueryChange}
          />
        </View>
      )}
  </>
);

const styles = StyleSheet.create({
  search: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 4,
  },
});
