import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { retryRequested, selectConnection } from './live/connectionSlice';

/** Whether the server answers, and when the cached data was last in step with it. */
export const useConnection = () => {
  const dispatch = useDispatch();
  const online = useSelector(state => selectConnection(state).online);
  const lastSyncedAt = useSelector(
    state => selectConnection(state).lastSyncedAt,
  );
  const retry = useCallback(() => {
    dispatch(retryRequested());
  }, [dispatch]);
  return { online, lastSyncedAt, retry };
};
