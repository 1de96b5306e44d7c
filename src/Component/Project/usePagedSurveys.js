import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { surveyEndpoints } from '../../Redux/Endpoints/surveyEndpoints';

const DEFAULT_PAGE_SIZE = 30;
const NO_LIMIT = -1;

/**
 * Returns the listSurveys query for criteria, loadNextPage for a list's onEndReached, and
 * loadAllPages, which resolves to every row. Its failure is the query's error.
 */
export const usePagedSurveys = (criteria, pageSize = DEFAULT_PAGE_SIZE) => {
  const dispatch = useDispatch();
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
  const loadAllPages = async () => {
    setLimit(NO_LIMIT);
    const request = dispatch(
      surveyEndpoints.listSurveys.initiate({ ...criteria, limit: NO_LIMIT }),
    );
    const { data } = await request;
    request.unsubscribe();
    return data?.rows ?? [];
  };
  return { surveysQuery, loadNextPage, loadAllPages };
};
