import { send } from '../http/send';
import {
  preferencesChosen,
  preferencesSent,
  selectSession,
  settingsReceived,
  userReceived,
} from './sessionSlice';

export const loadAccount = signal => async dispatch => {
  const [user, settings] = await Promise.all([
    dispatch(send({ url: '/me', signal })),
    dispatch(send({ url: '/settings', signal })),
  ]);
  dispatch(userReceived(user));
  dispatch(settingsReceived(settings));
};

export const updateProfile = patch => async dispatch => {
  const user = await dispatch(
    send({ url: '/me', method: 'PATCH', body: patch }),
  );
  dispatch(userReceived(user));
  return user;
};

/** Thunk: stores the preferences chosen here on the account. If it fails, the feed asks again. */
export const sendUnsentPreferences = () => (dispatch, getState, runtime) =>
  runtime.preferencesTurn(async () => {
    const { unsent } = selectSession(getState());
    if (Object.keys(unsent).length === 0) return;
    await dispatch(updateProfile(unsent)).then(
      () => dispatch(preferencesSent(unsent)),
      () => {},
    );
  });

/** Thunk: applies a language or a switch at once, offline too. */
export const changePreferences = patch => dispatch => {
  dispatch(preferencesChosen(patch));
  return dispatch(sendUnsentPreferences());
};

export const changeLocale = locale => changePreferences({ locale });
