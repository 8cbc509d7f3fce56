import * as z from 'zod';
import { HOUR_MS } from '../time.js';
import {
  flag,
  id,
  instant,
  latitude,
  longitude,
  optional,
  text,
} from './fields.js';
import { queuedFields } from './tasks.js';

/** Neither a late End nor a correction makes a shift longer than this. */
export const LONGEST_SHIFT_HOURS = 24;
const MAX_POSITIONS = 1000;

export const shiftActionInput = z.object(queuedFields);

const position = z.object({
  id: queuedFields.id,
  at: queuedFields.at,
  lat: latitude,
  lng: longitude,
});

/** One position, or a batch of them in `positions`. */
export const workerPositionsInput = z
  .object({
    ...queuedFields,
    positions: optional(z.array(position).max(MAX_POSITIONS)),
  })
  .superRefine((body, context) => {
    if (body.positions) return;
    for (const field of ['lat', 'lng'])
      if (body[field] === null) flag(context, field, 'required');
  });

const correctionFields = {
  startedAt: instant,
  endedAt: instant,
  reason: text(5, 500),
};

const checkShiftLength = ({ startedAt, endedAt }, context) => {
  const length = new Date(endedAt) - new Date(startedAt);
  if (length < 0) flag(context, 'endedAt', 'range_reversed');
  if (length > LONGEST_SHIFT_HOURS * HOUR_MS)
    flag(context, 'endedAt', 'shift_too_long', { hours: LONGEST_SHIFT_HOURS });
};

export const shiftCorrectionInput = z
  .object(correctionFields)
  .superRefine(checkShiftLength);

export const addedShiftInput = z
  .object({ userId: id, ...correctionFields })
  .superRefine(checkShiftLength);
