import uuid from 'react-native-uuid';
import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_NOTE } from '../../domain/fieldLimits';
import { discardPhoto, keepPhoto, pickPhotos } from '../device/photos';
import { localError } from '../http/errors';
import { selectSession, selectUserId } from '../session/sessionSlice';
import { selectOutbox } from './outboxSlice';

const EMPTY = { note: '', photoIds: [], picking: false };

export const selectDraft = (state, taskId) =>
  selectOutbox(state).drafts[taskId] ?? EMPTY;

const changeDraft = (taskId, change) => (dispatch, getState, runtime) => {
  const before = selectDraft(getState(), taskId);
  const draft = { ...before, ...change(before) };
  const isEmpty = !draft.note && draft.photoIds.length === 0 && !draft.picking;
  return runtime.outbox.note({ drafts: { [taskId]: isEmpty ? null : draft } });
};

export const typeNote = (taskId, note) => changeDraft(taskId, () => ({ note }));

export const detachPhoto = (taskId, id) => async dispatch => {
  await dispatch(
    changeDraft(taskId, ({ photoIds }) => ({
      photoIds: photoIds.filter(other => other !== id),
    })),
  );
  await discardPhoto(id);
};

/** Gives the fault, if the photo cannot be kept. */
const attach = (taskId, photo) => async dispatch => {
  if (photo.size > MAX_PHOTO_BYTES) return 'photo_too_large';
  const id = uuid.v4();
  if (!(await keepPhoto(photo, id))) return 'not_an_image';
  await dispatch(
    changeDraft(taskId, ({ photoIds }) => ({ photoIds: [...photoIds, id] })),
  );
  return null;
};

const markPicking = (taskId, picking) =>
  changeDraft(taskId, () => ({ picking }));

/** Thunk: adds photos from the `camera` or `library`. The good ones stay if it throws. */
export const attachPhotos = (taskId, source) => async (dispatch, getState) => {
  // A sign-in may end behind the camera, and its draft must then stay as stored.
  const userId = selectUserId(getState());
  const sameUser = () => selectUserId(getState()) === userId;
  const room =
    MAX_PHOTOS_PER_NOTE - selectDraft(getState(), taskId).photoIds.length;
  // The system may kill the app while the camera is in front; this marks the way back.
  await dispatch(markPicking(taskId, true));
  const { picked = [], fault } = await pickPhotos(source, room).finally(
    () => sameUser() && dispatch(markPicking(taskId, false)),
  );
  if (!sameUser()) return;
  let firstFault = fault;
  for (const photo of picked) {
    const found = await dispatch(attach(taskId, photo)).catch(
      () => 'device_storage',
    );
    firstFault ??= found;
  }
  if (firstFault)
    throw localError(firstFault, selectSession(getState()).locale);
};

/** Thunk: the id of the task whose camera was open when the app was killed, once. */
export const takeInterruptedTask = () => (dispatch, getState) => {
  const { drafts } = selectOutbox(getState());
  const taskIds = Object.keys(drafts).filter(id => drafts[id].picking);
  taskIds.forEach(id => dispatch(markPicking(id, false)));
  return taskIds[0];
};
