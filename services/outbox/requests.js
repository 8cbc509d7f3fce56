import { keptPhotoUri } from '../device/photos';
import { localError } from '../http/errors';

// A photo on a weak signal needs far longer than a move.
const PHOTO_TIMEOUT_MS = 3 * 60_000;

const PATHS = {
  move: taskId => `/tasks/${taskId}/events`,
  note: taskId => `/tasks/${taskId}/events`,
  photo: taskId => `/tasks/${taskId}/photos`,
  stop: taskId => `/tasks/${taskId}/stops`,
  shiftStart: () => '/shifts/start',
  shiftEnd: () => '/shifts/end',
  position: () => '/worker-positions',
};

const fieldsOf = ({ id, body }) => ({ id, ...body });

const readPhoto = async (id, locale) => {
  const uri = await keptPhotoUri(id);
  if (!uri) throw localError('photo_missing', locale, { status: 410 });
  return (await fetch(uri)).blob();
};

/** The call that delivers a batch: many positions, or one entry of another kind. */
export const requestFor = async (batch, locale) => {
  const [entry] = batch;
  const request = { method: 'POST', url: PATHS[entry.kind](entry.taskId) };
  const photo = entry.kind === 'photo' && (await readPhoto(entry.id, locale));
  const fields = {
    ...(entry.kind === 'position'
      ? { positions: batch.map(fieldsOf) }
      : fieldsOf(entry)),
    sentAt: new Date().toISOString(),
  };
  if (!photo) return { ...request, body: fields };
  return {
    ...request,
    params: fields,
    body: photo,
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: PHOTO_TIMEOUT_MS,
  };
};

/** Whether the server has judged the action itself, so that trying again is useless. */
export const isRefusal = ({ status, code }) =>
  status >= 400 &&
  status < 500 &&
  ![401, 408, 429].includes(status) &&
  code !== 'account_disabled';

/** What an entry learns from the reply that accepted it. */
export const outcomeOf = (entry, { event, task }) => {
  if (!event) return { state: 'sent' };
  const { version } = event;
  if (!event.applied)
    return { state: 'notApplied', version, closedAs: task.status };
  const conflict = event.conflict && entry.kind === 'move';
  return { state: conflict ? 'conflict' : 'sent', version };
};
