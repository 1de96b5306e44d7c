import { useState } from 'react';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { surveyEndpoints } from '../../Redux/Endpoints/surveyEndpoints';

const DEFAULT_PAGE_SIZE = 30;

/** Returns the listSurveys query for criteria, and loadNextPage for a list's onEndReached. */
export const usePagedSurveys = (criteria, pageSize = DEFAULT_PAGE_SIZE) => {
  const [limit, setLimit] = useState(pageSize);
  const surveysQuery = useScreenQuery(surveyEndpoints.listSurveys, {
    ...criteria,
    limit,
  });
  const loadNextPage = () => {
    if (surveysQuery.data.rows.length === limit) {
      setLimit(limit * 2);
    }
  };
  return { surveysQuery, loadNextPage };
};
