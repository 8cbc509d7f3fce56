import { refetchDerived } from '../cache/refetch';
import { send } from '../http/send';
import { api, derivedFrom } from './base';
import { defineResource } from './defineResource';

const notifications = defineResource({
  type: 'notification',
  path: '/notifications',
});

const { useUnreadNotificationsQuery } = api.injectEndpoints({
  endpoints: build => ({
    unreadNotifications: build.query({
      query: () => '/notifications/count',
      providesTags: derivedFrom('notification'),
    }),
  }),
});

export const useUnreadCount = options =>
  useUnreadNotificationsQuery(undefined, options).currentData?.count;

/** Thunk: marks these notifications as read, or all of them without `ids`. */
export const markRead = ids => async dispatch => {
  await dispatch(
    send({ url: '/notifications/read', method: 'POST', body: { ids } }),
  );
  dispatch(refetchDerived('notification'));
};

export default notifications;
