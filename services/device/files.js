import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { safeFileName } from './fileNames';

// The share sheet can read only the cache folder.
const DOWNLOADS = `${RNFS.CachesDirectoryPath}/downloads`;
const PHOTOS = `${DOWNLOADS}/photos`;

const placeFor = async fileName => {
  await RNFS.mkdir(DOWNLOADS);
  return `${DOWNLOADS}/${safeFileName(fileName)}`;
};

// The library drops the body of a refusal, so its status has to speak for it.
const REFUSALS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  422: 'invalid',
  500: 'internal',
};

const isPage = (headers = {}) =>
  Object.entries(headers).some(
    ([name, value]) =>
      /^content-type$/i.test(name) && value.includes('text/html'),
  );

const stream = (url, { headers, signal }, toFile) =>
  new Promise((resolve, reject) => {
    let portal = false;
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      connectionTimeout: 15_000,
      begin: reply => (portal = isPage(reply.headers)),
    });
    // On iOS a stopped download may never settle.
    signal.addEventListener('abort', () => {
      RNFS.stopDownload(jobId);
      reject(new Error('The download was stopped'));
    });
    promise.then(({ statusCode: status }) => {
      const ok = status === 200 && !portal;
      resolve({ ok, status, data: ok ? toFile : { code: REFUSALS[status] } });
    }, reject);
  });

/** Streams a file to disk. Gives `{ok, status, data}`, with `data` for `shareDownloaded`. */
export const downloadFile = async (url, init, fileName) =>
  stream(url, init, await placeFor(fileName));

export const shareDownloaded = (path, { mimeType }) =>
  Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });

/** Offers a whole HTML page to the share sheet, or to the browser's print dialog. */
export const printPage = async ({ html, fileName }) => {
  const path = await placeFor(fileName);
  await RNFS.writeFile(path, html, 'utf8');
  await shareDownloaded(path, { mimeType: 'text/html' });
};

export const downloadedPhotoUri = async name =>
  (await RNFS.exists(`${PHOTOS}/${name}`)) ? `file://${PHOTOS}/${name}` : null;

/** A transport for `send`, whose data is the photo's address on this device. */
export const downloadPhoto = async (url, init, name) => {
  const reply = await downloadFile(url, init, name);
  if (!reply.ok) return reply;
  // Moved only when whole, so a download that was cut short is never shown.
  await RNFS.mkdir(PHOTOS);
  await RNFS.moveFile(reply.data, `${PHOTOS}/${name}`);
  return { ...reply, data: `file://${PHOTOS}/${name}` };
};

/** Removes every report and photo that came from the server. */
export const forgetDownloads = () => RNFS.unlink(DOWNLOADS).catch(() => {});
