import { api, derivedFrom } from './base';
import { withoutBlanks } from './defineResource';

const providesTags = derivedFrom('contract', 'task', 'beneficiary');

export const { useContractsOverviewQuery, useContractDashboardQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      contractsOverview: build.query({
        query: filters => ({
          url: '/contracts/overview',
          params: withoutBlanks(filters),
        }),
        providesTags,
      }),
      contractDashboard: build.query({
        query: id => `/contracts/${id}/dashboard`,
        providesTags,
      }),
    }),
  });
