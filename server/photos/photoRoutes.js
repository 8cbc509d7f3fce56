import { sql } from 'kysely';
import * as z from 'zod';
import { MAX_PHOTO_BYTES, PHOTO_TYPES } from '../../domain/fieldLimits.js';
import { photoInput } from '../../domain/schemas/fieldWork.js';
import { insertRow } from '../db/fragments.js';
import { notFound, parse } from '../http/Problem.js';
import { EVERYONE } from '../http/roles.js';
import {
  actionReply,
  beginAction,
  storeEvidence,
} from '../tasks/fieldActions.js';
import { actionRecord } from '../tasks/taskRoutes.js';
import { tasks } from '../tasks/tasks.js';
import { preparePhoto } from './images.js';
import { acceptForms, readUpload } from './upload.js';

const storePhoto = (tx, action, note, photo) =>
  Promise.all([
    storeEvidence(tx, action, { kind: 'photo', note }),
    tx.run(
      insertRow('task_photos', {
        id: action.event.id,
        taskId: action.task.id,
        ...photo,
      }),
    ),
  ]);

const addPhoto = async ({ transact, params, query, request, reply }) => {
  const { file, fields } = await readUpload(request);
  const input = parse(photoInput, { ...query, ...fields });
  const attempt = photo =>
    transact(async tx => {
      const action = await beginAction(tx, params.id, input);
      if (action.repeat) reply.code(200);
      else if (photo) await storePhoto(tx, action, input.note, photo);
      else return null;
      return actionReply(tx, action);
    });
  // The first attempt answers a repeat or a stranger before any decoding is done.
  return (await attempt()) ?? attempt(await preparePhoto(file));
};

const readPhoto = async ({ tx, params, query, reply }) => {
  const column = sql.ref(query.size === 'thumbnail' ? 'thumbnail' : 'image');
  const [, bytes] = await Promise.all([
    tasks.read(tx, params.id),
    tx.value(
      sql`select ${column} from task_photos where id = ${params.photoId} and task_id = ${params.id}`,
    ),
  ]);
  if (!bytes) throw notFound();
  reply.type('image/jpeg');
  return bytes;
};

export const photoRoutes = [
  {
    method: 'POST',
    url: '/tasks/:id/photos',
    summary: 'Add a photo to a task',
    description:
      'The body is a JPEG, PNG or WebP image of at most 15 MB and 64 megapixels, or a form with one such file. A form may carry the query’s fields. The photo is stored as a JPEG without its metadata.',
    roles: EVERYONE,
    status: [201, 200],
    query: photoInput,
    consumes: [...PHOTO_TYPES, 'multipart/form-data'],
    bodyLimit: MAX_PHOTO_BYTES,
    prepare: acceptForms,
    response: actionRecord,
    ownTransactions: true,
    handler: addPhoto,
  },
  {
    method: 'GET',
    url: '/tasks/:id/photos/:photoId',
    summary: "Read a photo as a JPEG; `photoId` is its event's id",
    roles: EVERYONE,
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    handler: readPhoto,
  },
];
