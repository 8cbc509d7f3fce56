import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_SIDE, PHOTO_TYPES } from '../../domain/fieldLimits';

// The system may empty the cache folder, so unsent photos are kept out of it.
const UNSENT = `${RNFS.DocumentDirectoryPath}/unsent-photos`;

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_SIDE,
  maxHeight: PHOTO_SIDE,
  quality: 0.7,
  // The server cannot read HEIC.
  assetRepresentationMode: 'compatible',
  restrictMimeTypes: PHOTO_TYPES,
};

const unsentPath = id => `${UNSENT}/${id}.jpg`;

/**
 * Asks the `camera` or the `library`. Gives `{picked: [{size, …}]}`, or `{fault}`,
 * a key of `messages.error`.
 */
export const pickPhotos = async (source, selectionLimit) => {
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(OPTIONS)
    : launchImageLibrary({ ...OPTIONS, selectionLimit }));
  if (errorCode === 'permission') return { fault: 'camera_denied' };
  if (errorCode)
    return {
      fault: source === 'camera' ? 'camera_unavailable' : 'not_an_image',
    };
  return {
    picked: assets.map(({ uri, fileSize }) => ({ uri, size: fileSize })),
  };
};

/** Keeps a picked photo until it is discarded. Gives false if it is no photo. */
export const keepPhoto = async ({ uri }, id) => {
  if (!uri) return false;
  await RNFS.mkdir(UNSENT, { NSURLIsExcludedFromBackupKey: true });
  await RNFS.moveFile(uri.replace(/^file:\/\//, ''), unsentPath(id));
  return true;
};

/** The address of a kept photo, or null. */
export const keptPhotoUri = async id =>
  (await RNFS.exists(unsentPath(id))) ? `file://${unsentPath(id)}` : null;

export const discardPhoto = id => RNFS.unlink(unsentPath(id)).catch(() => {});
