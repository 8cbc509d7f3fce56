import * as z from 'zod';
import { daysBetween } from '../time.js';

const MAX_RANGE_DAYS = 366;
const inEra = text => text >= '1970' && text < '2200';

export const id = z.guid().toLowerCase();
export const ids = (max = 1000) =>
  z
    .array(id)
    .max(max)
    .overwrite(list => [...new Set(list)]);
export const text = (min, max) => z.string().trim().min(min).max(max);
export const wholeNumber = (min, max) => z.number().int().min(min).max(max);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const day = z.iso.date().refine(inEra, 'invalid_date');
export const instant = z.iso
  .datetime({ offset: true })
  .refine(inEra, 'invalid_date');
export const timeOfDay = z.iso.time({ precision: -1 });
export const email = z.string().trim().toLowerCase().max(254).check(z.email());
export const password = z.string().min(8).max(200);

/** A field that may be left out; its absent value is null. */
export const optional = schema => schema.nullable().default(null);

/** Optional text, where blank means absent. */
export const optionalText = max =>
  optional(z.string().trim().max(max)).overwrite(value => value || null);

/** Reports a rule's failure beside a field; `key` is a key of `messages.field`. */
export const flag = (context, field, key, params) =>
  context.addIssue({ code: 'custom', path: [field], message: key, params });

/** Gives a refinement for an object whose `from` and `to` span at most so many days. */
export const dayRangeOf =
  days =>
  ({ from, to }, context) => {
    if (to < from) flag(context, 'to', 'range_reversed');
    else if (daysBetween(from, to) >= days)
      flag(context, 'to', 'range_too_long', { days });
  };

export const checkDayRange = dayRangeOf(MAX_RANGE_DAYS);
