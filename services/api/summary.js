import { refetchAfter } from '../live/refetchAfter';
import { api, derivedFrom } from './base';

const REFETCH_INTERVAL_MS = 2000;
// A task falls overdue, a vehicle goes stale and the day turns with no change in the feed.
const CLOCK_INTERVAL_MS = 30_000;

const { summary } = api.injectEndpoints({
  endpoints: build => ({
    summary: build.query({
      query: () => '/summary',
      providesTags: derivedFrom('summary'),
    }),
  }),
}).endpoints;

refetchAfter(
  ['task', 'container', 'vehicle', 'zone', 'user', 'contract', 'settings'],
  ['summary'],
  REFETCH_INTERVAL_MS,
);

/** Home's figures. They are kept live only while `watched`. */
export const useSummary = watched => {
  const { refetch } = summary.useQuerySubscription(undefined, {
    skip: !watched,
    pollingInterval: CLOCK_INTERVAL_MS,
  });
  const { data, error } = summary.useQueryState();
  return { data, error, refetch };
};
