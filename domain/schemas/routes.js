import * as z from 'zod';
import {
  id,
  ids,
  latitude,
  longitude,
  optional,
  wholeNumber,
} from './fields.js';

export const optimizeInput = z.object({
  zoneId: id,
  vehicleId: id,
  depotLat: latitude,
  depotLng: longitude,
  containerIds: optional(ids()),
  minFillPct: optional(wholeNumber(0, 100)),
});
