import { refetchDerived } from '../cache/refetch';
import { send } from '../http/send';
import { defineResource } from './defineResource';

const serviceLines = defineResource({
  type: 'service_line',
  path: '/service-lines',
});

/** Thunk: adds the same line for each of `targetIds`, and gives their number. */
export const addServiceLines = body => async dispatch => {
  const { created } = await dispatch(
    send({ url: '/service-lines/batch', method: 'POST', body }),
  );
  dispatch(refetchDerived('service_line'));
  return created;
};

export default serviceLines;
