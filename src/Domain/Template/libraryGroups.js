import { matchesQuery } from '../../Utils/text';
import { DISCIPLINES, getDiscipline } from '../Project/disciplines';

const CUSTOM_HEADING = 'Your organization’s forms';
const RETIRED_HEADING = 'Retired';

const getHeading = ({ isRetired, builtIn, discipline }) => {
  if (isRetired) {
    return RETIRED_HEADING;
  }
  return builtIn ? getDiscipline(discipline).label : CUSTOM_HEADING;
};

const getSearchText = ({ name, description, discipline }) =>
  [name, description, getDiscipline(discipline).label].join(' ');

/** Returns the drafts and templates that match query, as the nonempty groups [{ heading, rows }]. */
export const groupLibrary = ({ templates, drafts }, query) => {
  const matches = templates.filter(template =>
    matchesQuery(getSearchText(template), query),
  );
  const headings = [
    CUSTOM_HEADING,
    ...Object.values(DISCIPLINES).map(({ label }) => label),
    RETIRED_HEADING,
  ];
  return [
    {
      heading: 'Unfinished edits',
      rows: drafts
        .filter(draft => matchesQuery(draft.name, query))
        .map(draft => ({
          ...draft,
          id: `draft-${draft.familyId}`,
          isDraft: true,
        })),
    },
    ...headings.map(heading => ({
      heading,
      rows: matches.filter(template => getHeading(template) === heading),
    })),
  ].filter(({ rows }) => rows.length > 0);
};
