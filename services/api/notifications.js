import { refetchDerived } from '../cache/refetch';
import { send } from '../http/send';
import { defineResource } from './defineResource';

const notifications = defineResource({
  type: 'notification',
  path: '/notifications',
});

/** Thunk: marks these notifications as read, or all of them without `ids`. */
export const markRead = ids => async dispatch => {
  await dispatch(
    send({ url: '/notifications/read', method: 'POST', body: { ids } }),
  );
  dispatch(refetchDerived('notification'));
};

export default notifications;
