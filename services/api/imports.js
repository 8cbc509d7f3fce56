import { refetchDerived } from '../cache/refetch';
import { send } from '../http/send';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;
const PROGRESS_EVERY_MS = 400;

// `kind` is `containers` or `zones`, and `file` is what `pickDocument` gives.
const upload = (path, file, params) =>
  send({
    url: `/imports/${path}`,
    method: 'POST',
    headers: { 'Content-Type': file.contentType },
    body: file.body,
    params,
    timeout: UPLOAD_TIMEOUT_MS,
  });

const paramsOf = ({ columns, ...choices }) => ({
  ...choices,
  columns: columns && JSON.stringify(columns),
});

/** Thunk: the file's headings, and the server's guess at what each holds. */
export const outlineFile = (kind, file) => upload(`${kind}/columns`, file);

/** Thunk: what an import would do. `choices` are the endpoint's query parameters. */
export const previewFile = (kind, file, choices) =>
  upload(kind, file, { ...paramsOf(choices), dryRun: true });

/** Thunk: stores the good rows, and calls `onProgress({done, total})` meanwhile. */
export const importFile =
  (kind, file, choices, onProgress) => async dispatch => {
    let running = true;
    const watch = async () => {
      if (!running) return;
      // The import's own reply reports any failure.
      const progress = await dispatch(send({ url: '/imports/progress' })).catch(
        () => null,
      );
      if (running && progress?.total) onProgress(progress);
      setTimeout(watch, PROGRESS_EVERY_MS);
    };
    setTimeout(watch, PROGRESS_EVERY_MS);
    try {
      return await dispatch(upload(kind, file, paramsOf(choices)));
    } finally {
      running = false;
      dispatch(refetchDerived('container', 'zone'));
    }
  };
