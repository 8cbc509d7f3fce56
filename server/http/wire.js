import * as z from 'zod';
import { id } from '../../domain/schemas/fields.js';

// Shapes of replies. They describe and filter; the database has done the checking.
export const out = {
  id: z.string().meta({ format: 'uuid' }),
  text: z.string(),
  number: z.number(),
  flag: z.boolean(),
  instant: z.string().meta({ format: 'date-time' }),
  day: z.string().meta({ format: 'date' }),
};

export const pageOf = item =>
  z.object({ items: z.array(item), nextCursor: out.text.nullable() });

// Values as a query string carries them.
export const queryFlag = z.stringbool();

export const commaList = (item, max = 200) =>
  z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(item).max(max));

export const queryIds = commaList(id);
