import { useRef } from 'react';
import { Loaded, Screen } from '../components';

/**
 * Calls `children` with the record of each `useOne` query, once all have one. A record
 * deleted meanwhile stays, and with it what was typed. Pass `false` for a query not made.
 */
const WhenLoaded = ({ title, queries, children }) => {
  const records = useRef([]);
  records.current = queries.map(
    (query, index) => query?.record ?? records.current[index],
  );
  const waiting = queries.find(
    (query, index) => query && !records.current[index],
  );
  if (!waiting) return children(...records.current);
  return (
    <Screen title={title}>
      <Loaded query={waiting}>{() => null}</Loaded>
    </Screen>
  );
};

export default WhenLoaded;
