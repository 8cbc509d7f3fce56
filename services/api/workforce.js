import { refetchAfter } from '../live/refetchAfter';
import { api, derivedFrom } from './base';
import { shareDownload } from './shareDownload';

// In a busy city some task changes every second, and a year's figures are not free.
const REFETCH_INTERVAL_MS = 10_000;

const { useWorkforceQuery } = api.injectEndpoints({
  endpoints: build => ({
    workforce: build.query({
      query: ({ path, params }) => ({ url: `/workforce${path}`, params }),
      // A range can come from an address, with no field to show its fault beside.
      transformErrorResponse: error => ({
        ...error,
        message: error.fields?.to ?? error.message,
      }),
      providesTags: derivedFrom('workforce'),
    }),
  }),
});

refetchAfter(
  ['task', 'shift', 'user', 'team', 'settings'],
  ['workforce'],
  REFETCH_INTERVAL_MS,
);

/** While other figures load the last ones stay, as `outdated`, so nothing jumps. */
const useFigures = (path, params) => {
  const { data, currentData, isFetching, error, refetch } = useWorkforceQuery({
    path,
    params,
  });
  return {
    data: currentData ?? (isFetching ? data : undefined),
    outdated: !currentData && isFetching,
    error: isFetching ? undefined : error,
    refetch,
  };
};

// A subject is `{userId}` or `{teamId}`.
const pathOf = ({ userId, teamId }) =>
  userId
    ? `/workers/${encodeURIComponent(userId)}`
    : `/teams/${encodeURIComponent(teamId)}`;

export const useWorkforce = scope => useFigures('', scope);

export const useSubjectFigures = (subject, scope) =>
  useFigures(pathOf(subject), scope);

export const useAttendance = (subject, range) =>
  useFigures(`${pathOf(subject)}/attendance`, range);

export const useTimeline = (subject, day) =>
  useFigures(`${pathOf(subject)}/timeline`, { day });

/** Thunk: shares the table as a CSV. `params` has the scope, `by`, `q` and `sort`. */
export const shareWorkforceCsv = params =>
  shareDownload({
    url: '/workforce',
    params: { ...params, format: 'csv' },
    fileName: `workforce-${params.by}s-${params.from}-${params.to}.csv`,
    mimeType: 'text/csv',
  });
