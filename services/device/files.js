import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { safeFileName } from './fileNames';

// The share sheet can read only the cache folder.
const cachePath = fileName =>
  `${RNFS.CachesDirectoryPath}/${safeFileName(fileName)}`;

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

/** Streams a file to disk. Gives `{ok, status, data}`, with `data` for `shareDownloaded`. */
export const downloadFile = (url, { headers, signal }, fileName) =>
  new Promise((resolve, reject) => {
    const toFile = cachePath(fileName);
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

export const shareDownloaded = (path, { mimeType }) =>
  Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });

/** Offers a whole HTML page to the share sheet, or to the browser's print dialog. */
export const printPage = async ({ html, fileName }) => {
  const path = cachePath(fileName);
  await RNFS.writeFile(path, html, 'utf8');
  await shareDownloaded(path, { mimeType: 'text/html' });
};
