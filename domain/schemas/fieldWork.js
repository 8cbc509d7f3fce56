import * as z from 'zod';
import { isReasonLongEnough } from '../taskMoves.js';
import { id, optionalText } from './fields.js';
import { MAX_NOTE_LENGTH, taskActionFields } from './tasks.js';

// A query string and a form carry numbers as text.
const fromText = schema =>
  z.preprocess(
    value => (typeof value === 'string' ? Number(value) : value),
    schema,
  );

export const photoInput = z.object({
  ...taskActionFields,
  version: fromText(taskActionFields.version),
  lat: fromText(taskActionFields.lat),
  lng: fromText(taskActionFields.lng),
  note: optionalText(MAX_NOTE_LENGTH),
});

export const stopInput = z.object({
  ...taskActionFields,
  containerId: id,
  done: z.boolean().default(true).describe('False takes a tick back'),
});

export const blockedInput = z.object({
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH)
    .refine(isReasonLongEnough, 'reason_too_short'),
});
