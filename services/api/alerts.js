import { refetchDerived } from '../cache/refetch';
import { writeRecord } from '../cache/writeRecord';
import { send } from '../http/send';
import { api, derivedFrom } from './base';
import { defineResource, withoutBlanks } from './defineResource';

const alerts = defineResource({ type: 'alert', path: '/alerts' });

const { usePendingAlertsQuery } = api.injectEndpoints({
  endpoints: build => ({
    pendingAlerts: build.query({
      query: params => ({ url: '/alerts/count', params }),
      providesTags: derivedFrom('alert'),
    }),
  }),
});

/** How many alerts, of one `kind` or of all, are neither acknowledged nor resolved. */
export const usePendingCount = (filters, options) =>
  usePendingAlertsQuery(withoutBlanks(filters), options).currentData?.count;

export const acknowledge = id =>
  writeRecord('alert', { url: `/alerts/${id}/ack`, method: 'POST' });

const acknowledgeAt = url => body => async dispatch => {
  await dispatch(send({ url, method: 'POST', body }));
  dispatch(refetchDerived('alert'));
};

/** Thunks that take `{ids}`, and `{upTo, kind?}`. */
export const acknowledgeChosen = acknowledgeAt('/alerts/ack');
export const acknowledgeAll = acknowledgeAt('/alerts/ack-all');

export default alerts;
