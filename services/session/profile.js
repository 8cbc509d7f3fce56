import { send } from '../http/send';
import {
  localeChosen,
  localeSent,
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

/** Thunk: stores the chosen language on the account. If it fails, the feed asks again. */
export const sendUnsentLocale = () => async (dispatch, getState) => {
  const { locale, localeUnsent } = selectSession(getState());
  if (!localeUnsent) return;
  await dispatch(updateProfile({ locale })).then(
    () => dispatch(localeSent(locale)),
    () => {},
  );
};

/** Thunk: switches the language at once, offline too. */
export const changeLocale = locale => dispatch => {
  dispatch(localeChosen(locale));
  return dispatch(sendUnsentLocale());
};
