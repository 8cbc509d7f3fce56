import { clearTokens } from '../device/keychain';
import { signedOut } from './sessionSlice';

/** Thunk: signs out on this device. `reason` is the server's code, if it refused us. */
export const endSession = reason => (dispatch, getState, runtime) => {
  runtime.tokens = null;
  dispatch(signedOut(reason));
  // Tokens are only read beside a saved user, so any left behind are unused.
  return clearTokens().catch(() => {});
};
