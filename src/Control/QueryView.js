import { ErrorState } from './EmptyState';
import { SkeletonList } from './SkeletonList';

/** Shows the loading or error state of query, or else calls children with its data. */
export const QueryView = ({ query, children }) => {
  if (query.error) {
    return <ErrorState message={query.error.message} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <SkeletonList /> : children(query.data);
};
