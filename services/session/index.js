import { useSelector } from 'react-redux';
import { selectSession } from './sessionSlice';

export { canChangeServer } from '../device/environment';
export { changeLocale, changePreferences, updateProfile } from './profile';
export { changeServerUrl } from './serverUrl';
export {
  selectSession,
  selectUserId,
  signedIn,
  signedOut,
} from './sessionSlice';
export { setUpOrganisation, signIn, signOut } from './signIn';

/** `{status, user, settings, serverUrl, locale, endedBy}` */
export const useSession = () => useSelector(selectSession);
