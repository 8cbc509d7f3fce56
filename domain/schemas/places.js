import * as z from 'zod';
import { polygonFault } from '../geometry.js';
import { westernDigits } from '../text.js';
import { CONTAINER_TYPES } from '../vocabulary.js';
import {
  flag,
  id,
  ids,
  latitude,
  longitude,
  optional,
  optionalText,
  text,
  wholeNumber,
} from './fields.js';

const MAX_POLYGON_POINTS = 2000;

const closeRing = ring => {
  const [first, last] = [ring[0], ring.at(-1)];
  const closed = !first || (first[0] === last[0] && first[1] === last[1]);
  return closed ? ring : [...ring, first];
};

const position = z.array(z.number()).min(2).max(3);

const checkPolygon = ({ coordinates }, context) => {
  const refuse = (message, params) =>
    context.addIssue({ code: 'custom', message, params });
  const points = coordinates.flat();
  if (points.length > MAX_POLYGON_POINTS) {
    return refuse('polygon_too_many_points', { max: MAX_POLYGON_POINTS });
  }
  if (points.some(([lng, lat]) => Math.abs(lng) > 180 || Math.abs(lat) > 90)) {
    return refuse('polygon_not_degrees');
  }
  const fault = polygonFault(coordinates);
  if (fault) refuse(fault);
};

/** GeoJSON, so each position is [longitude, latitude]. An open ring is closed. */
export const polygon = z
  .object({
    type: z.literal('Polygon'),
    coordinates: z.array(z.array(position).overwrite(closeRing)).min(1),
  })
  .superRefine(checkPolygon);

export const zoneInput = z.object({
  name: text(1, 120),
  polygon,
  teamIds: ids().default([]),
});

const site = {
  lat: latitude,
  lng: longitude,
  zoneId: id,
  allowOutsideZone: z.boolean().default(false),
};

// Devices and imports give Western digits, whatever keyboard typed the record.
const deviceName = optionalText(100).overwrite(
  name => name && westernDigits(name),
);

export const containerInput = z.object({
  code: text(1, 60).overwrite(westernDigits),
  type: z.enum(CONTAINER_TYPES),
  capacityL: optional(wholeNumber(1, 100000)),
  sensorId: deviceName,
  damaged: z.boolean().default(false),
  ...site,
});

export const facilityInput = z.object({
  name: text(1, 150),
  kind: text(1, 60),
  ...site,
});

export const vehicleInput = z.object({
  plate: text(1, 30),
  trackerId: deviceName,
  capacityKg: optional(wholeNumber(1, 200000)),
  driverId: optional(id),
});

export const routeInput = z
  .object({
    name: optionalText(120),
    zoneId: id,
    vehicleId: id,
    depotLat: latitude,
    depotLng: longitude,
    stops: z
      .array(z.object({ containerId: id, order: wholeNumber(0, 1000) }))
      .min(1)
      .max(500),
  })
  .superRefine(({ stops }, context) => {
    if (new Set(stops.map(stop => stop.containerId)).size < stops.length) {
      flag(context, 'stops', 'repeated_stop');
    }
  });
