import { api, derivedFrom } from './base';
import { withoutBlanks } from './defineResource';

const providesTags = derivedFrom('contract', 'task', 'beneficiary');

export const {
  useContractsOverviewQuery,
  useContractDashboardQuery,
  useContractStatementQuery,
  useContractCalendarQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    contractsOverview: build.query({
      query: filters => ({
        url: '/contracts/overview',
        params: withoutBlanks(filters),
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
