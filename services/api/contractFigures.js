import { api, derivedFrom } from './base';
import { withoutBlanks } from './defineResource';
import { shareDownload } from './shareDownload';

const providesTags = derivedFrom('contract', 'task', 'beneficiary');

const figures = api.injectEndpoints({
  endpoints: build => ({
    contractsOverview: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/contracts/overview',
        params: withoutBlanks({ ...queryArg, cursor: pageParam }),
      }),
      providesTags,
    }),
    contractCalendar: build.query({
      query: ({ id, month }) => ({
        url: `/contracts/${id}/calendar`,
        params: { month },
      }),
      providesTags: [
        ...providesTags,
        ...derivedFrom('service_line', 'schedule_exception'),
      ],
    }),
    contractStatement: build.query({
      query: ({ id, month }) => ({
        url: `/contracts/${id}/statement`,
        params: { month },
      }),
      providesTags: [
        ...providesTags,
        ...derivedFrom('service_line', 'schedule_exception'),
      ],
    }),
    contractDashboard: build.query({
      query: id => `/contracts/${id}/dashboard`,
      providesTags,
    }),
  }),
});

export const {
  useContractDashboardQuery,
  useContractStatementQuery,
  useContractCalendarQuery,
} = figures;

/** An endless list for `PagedList`, with `countsByStatus`. */
export const useContractsOverview = filters => {
  const query = figures.useContractsOverviewInfiniteQuery(filters);
  const { data, currentData, isFetching, error, refetch } = query;
  // Keyed, since a contract whose rank changed between two pages comes twice.
  const contracts = new Map(
    currentData?.pages.flatMap(page => page.items).map(each => [each.id, each]),
  );
  return {
    items: [...contracts.values()],
    countsByStatus: data?.pages[0].countsByStatus,
    isLoading: isFetching && !currentData,
    isFetching,
    error,
    refetch,
    hasMore: query.hasNextPage,
    loadMore: query.fetchNextPage,
  };
};

/** Thunk: shares a month's statement as a CSV. */
export const shareStatement = (id, month, fileName) =>
  shareDownload({
    url: `/contracts/${id}/statement`,
    params: { month, format: 'csv' },
    fileName,
    mimeType: 'text/csv',
  });
