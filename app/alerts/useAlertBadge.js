import { api, derivedFrom } from '../../services/api/base';
import { useCanOpen } from '../navigation/useOpen';

const { useAlertBadgeQuery } = api.injectEndpoints({
  endpoints: build => ({
    alertBadge: build.query({
      query: () => '/alerts/count',
      providesTags: derivedFrom('alert'),
    }),
  }),
});

/** How many alerts are neither acknowledged nor resolved; 0 for those who see none. */
const useAlertBadge = () => {
  const skip = !useCanOpen()('Alerts');
  return useAlertBadgeQuery(undefined, { skip }).data?.count ?? 0;
};

export default useAlertBadge;
