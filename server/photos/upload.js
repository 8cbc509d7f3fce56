import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES } from '../../domain/fieldLimits.js';
import { Problem } from '../http/Problem.js';

export const acceptForms = app =>
  app.register(multipart, {
    limits: {
      fileSize: MAX_PHOTO_BYTES,
      files: 1,
      fields: 20,
      fieldSize: 10_000,
    },
  });

const readForm = async request => {
  const upload = { fields: {} };
  for await (const part of request.parts()) {
    if (part.type === 'file') upload.file = await part.toBuffer();
    else if (part.value !== '') upload.fields[part.fieldname] = part.value;
  }
  return upload;
};

const refuseForm = error => {
  throw error.code === 'FST_REQ_FILE_TOO_LARGE'
    ? new Problem(413, 'too_large', { wording: 'photo_too_large' })
    : new Problem(400, 'malformed');
};

/** The `file` and the form `fields` of a request whose body is a form or the file itself. */
export const readUpload = async request => {
  const { file, fields } = request.isMultipart()
    ? await readForm(request).catch(refuseForm)
    : { file: request.body, fields: {} };
  return { file: file ?? Buffer.alloc(0), fields };
};
