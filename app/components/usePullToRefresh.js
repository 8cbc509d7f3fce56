import { useState } from 'react';

/** Spins only for a pull, never for a refresh in the background. */
const usePullToRefresh = refetch => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refetch();
    } finally {
      setRefreshing(false);
    }
  };
  return refetch ? { refreshing, onRefresh } : {};
};

export default usePullToRefresh;
