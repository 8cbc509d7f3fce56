import { refetchDerived } from '../cache/refetch';
import { writeRecord } from '../cache/writeRecord';
import { send } from '../http/send';
import { api, derivedFrom } from './base';
import { defineResource } from './defineResource';

const contracts = defineResource({ type: 'contract', path: '/contracts' });

export const contractHistory = defineResource({
  type: 'contract_history',
  path: '/contract-history',
});

/** Ramadan and the Eids within a contract's term. */
export const { useContractSeasonsQuery } = api.injectEndpoints({
  endpoints: build => ({
    contractSeasons: build.query({
      query: id => `/contracts/${id}/seasons`,
      providesTags: derivedFrom('contract'),
    }),
  }),
});

/** Thunk: what moving a contract to a status would do. */
export const previewStatus = (id, status) =>
  send({ url: `/contracts/${id}/status-preview`, params: { status } });

/** Thunk: generates the tasks of `{from, to}`, and gives their number. */
export const generateTasks = (id, body) => async dispatch => {
  const { created } = await dispatch(
    send({ url: `/contracts/${id}/generate`, method: 'POST', body }),
  );
  dispatch(refetchDerived('task'));
  return created;
};

/** Thunk: copies a contract to a new term, and gives the draft. */
export const renewContract = (id, body) =>
  writeRecord('contract', {
    url: `/contracts/${id}/renew`,
    method: 'POST',
    body,
  });

export default contracts;
