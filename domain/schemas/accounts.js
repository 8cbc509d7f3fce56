import * as z from 'zod';
import { isTimeZone } from '../time.js';
import { LOCALES, NOTIFICATION_KINDS, ROLES } from '../vocabulary.js';
import {
  email,
  id,
  ids,
  optional,
  password,
  text,
  wholeNumber,
} from './fields.js';

const personName = text(2, 100);
const timeZone = z.string().max(64).refine(isTimeZone, 'unknown_time_zone');
const locale = z.enum(LOCALES);
const presentPassword = z.string().min(1).max(200);
export const secretToken = z.string().min(1).max(200);

export const credentialsInput = z.object({ email, password: presentPassword });
export const resetRequestInput = z.object({ email });
export const newPasswordInput = z.object({ token: secretToken, password });
export const passwordChangeInput = z.object({
  currentPassword: presentPassword,
  password,
});

export const organisationInput = z.object({
  organisationName: text(2, 150),
  timeZone: timeZone.default('Asia/Riyadh'),
  name: personName,
  email,
  password,
  locale: locale.default('en'),
});

export const userInput = z.object({
  name: personName,
  email,
  role: z.enum(ROLES),
  teamId: optional(id),
  active: z.boolean().default(true),
  locale: locale.default('en'),
});

export const profileInput = z.object({
  name: personName,
  locale,
  pushEnabled: z.boolean(),
  mutedKinds: z
    .array(z.enum(NOTIFICATION_KINDS))
    .max(NOTIFICATION_KINDS.length),
  shareLocation: z.boolean(),
});

export const teamInput = z.object({
  name: text(1, 100),
  zoneIds: ids().default([]),
});

export const settingsInput = z.object({
  name: text(2, 150),
  timeZone,
  locale: locale.optional(),
  fullThresholdPct: wholeNumber(1, 100),
  sensorOfflineMin: wholeNumber(1, 43200),
  vehicleStaleMin: wholeNumber(1, 1440),
  autoTaskOnFull: z.boolean(),
  autoDistribute: z.boolean(),
});
