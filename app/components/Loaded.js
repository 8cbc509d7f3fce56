import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * Calls `children` with a query's data once there is some, cached data included.
 * Takes what `useOne`, `useAll` or an RTK Query hook returns.
 */
const Loaded = ({ query, shape = 'block', count = 2, compact, children }) => {
  const { error, isLoading, refetch, items } = query;
  const listReady = items?.length > 0 || !(error || isLoading);
  const data = items ? listReady && items : (query.record ?? query.data);
  if (data && error?.status !== 404) return children(data);
  if (error)
    return <ErrorState compact={compact} error={error} onRetry={refetch} />;
  return <Skeleton shape={shape} count={count} />;
};

export default Loaded;
