import * as z from 'zod';
import {
  instant,
  latitude,
  longitude,
  optional,
  optionalText,
  text,
  wholeNumber,
} from './fields.js';

export const INGEST_KINDS = ['readings', 'positions'];
export const MAX_BATCH = 1000;
export const MAX_SPEED_KMH = 1000;

// Control characters and half characters, which a text column may refuse.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;

export const deviceId = text(1, 100).refine(
  value => !UNPRINTABLE.test(value),
  'invalid',
);

export const ingestKeyInput = z.object({
  name: text(1, 120),
  kind: z.enum(INGEST_KINDS),
  deviceId: optionalText(100),
});

export const readingInput = z.object({
  sensorId: deviceId,
  fillPct: wholeNumber(0, 100),
  at: instant,
});

export const positionInput = z.object({
  trackerId: deviceId,
  lat: latitude,
  lng: longitude,
  heading: optional(z.number().min(0).max(360)),
  speedKmh: optional(z.number().min(0).max(MAX_SPEED_KMH)),
  at: instant,
});
