import { downloadFile, shareDownloaded } from '../device/files';
import { send } from '../http/send';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

/** Thunk: fetches a file from the API and opens the share sheet, or downloads it. */
export const shareDownload =
  ({ fileName, mimeType, ...request }) =>
  async dispatch => {
    const file = await dispatch(
      send({
        timeout: DOWNLOAD_TIMEOUT_MS,
        ...request,
        transport: (url, init) => downloadFile(url, init, fileName),
      }),
    );
    await shareDownloaded(file, { fileName, mimeType });
  };
