import { useState } from 'react';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { surveyEndpoints } from '../../Redux/Endpoints/surveyEndpoints';

const PAGE_SIZE = 100;

/** Returns the listSurveys query for criteria, and loadNextPage for a list's onEndReached. */
export const usePagedSurveys = criteria => {
  const [limit, setLimit] = useState(PAGE_SIZE);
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
