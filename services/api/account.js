import { useSelector } from 'react-redux';
import { exchange } from '../http/exchange';
import { send } from '../http/send';
import { selectSession, settingsReceived } from '../session/sessionSlice';
import { api } from './base';

export const requestReset = email =>
  exchange({ url: '/auth/reset', method: 'POST', body: { email } });

/** Completes a reset or an invitation. */
export const completePassword = ({ token, password }) =>
  exchange({
    url: '/auth/password',
    method: 'POST',
    body: { token, password },
  });

export const changePassword = ({ currentPassword, password }) =>
  send({
    url: '/me/password',
    method: 'POST',
    body: { currentPassword, password },
  });

/** Gives `{url}`, for an admin to hand over. */
export const createResetLink = userId =>
  send({ url: `/users/${userId}/reset-link`, method: 'POST', body: {} });

export const updateSettings = patch => async dispatch => {
  const settings = await dispatch(
    send({ url: '/settings', method: 'PATCH', body: patch }),
  );
  dispatch(settingsReceived(settings));
  return settings;
};

const { useSetupQuery } = api.injectEndpoints({
  endpoints: build => ({ setup: build.query({ query: () => '/setup' }) }),
});

/** `open` is true while the server has no organisation yet. */
export const useSetupStatus = () => {
  const serverUrl = useSelector(state => selectSession(state).serverUrl);
  const { currentData, isLoading, error, refetch } = useSetupQuery(serverUrl);
  return { open: currentData?.open, isLoading, error, refetch };
};
