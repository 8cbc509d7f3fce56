import * as Keychain from 'react-native-keychain';

const service = 'wasteops.session';

export const usesCookie = false;

export const readTokens = async () => {
  const entry = await Keychain.getGenericPassword({ service });
  return entry ? JSON.parse(entry.password) : null;
};

export const saveTokens = tokens =>
  Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
    service,
    // A shift goes on with the phone locked in a pocket.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const clearTokens = () => Keychain.resetGenericPassword({ service });
