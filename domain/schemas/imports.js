import * as z from 'zod';
import { CONTAINER_TYPES } from '../vocabulary.js';
import { flag, id, text } from './fields.js';

export const MAX_IMPORT_MB = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;

export const COLUMN_FIELDS = [
  'code',
  'lat',
  'lng',
  'location',
  'type',
  'capacityL',
  'sensorId',
];

const heading = text(1, 200).nullish();

export const locatesRows = ({ lat, lng, location }) =>
  Boolean((lat && lng) || location);

/** From a container's fields to the file's headings. */
export const columnChoices = z.strictObject(
  Object.fromEntries(COLUMN_FIELDS.map(field => [field, heading])),
);

/** A table's rows, unlike GeoJSON's, need columns that locate them. */
export const checkLocated = (columns, context) => {
  if (!locatesRows(columns))
    flag(context, columns.lat ? 'lng' : 'lat', 'coordinates_needed');
  else if (columns.lat && columns.lat === columns.lng)
    flag(context, 'lng', 'column_repeated');
};

export const containerDefaults = {
  type: z.enum(CONTAINER_TYPES).nullish(),
  zoneId: id.nullish(),
};

export const zoneOptions = { nameProperty: heading };

/** The import screen's form. With no type column, every new container needs the default. */
export const containerChoices = hasGeometry =>
  columnChoices
    .extend({
      defaultType: containerDefaults.type,
      zoneId: containerDefaults.zoneId,
    })
    .superRefine((choices, context) => {
      if (!hasGeometry) checkLocated(choices, context);
      if (!choices.type && !choices.defaultType)
        flag(context, 'defaultType', 'required');
    });

export const zoneChoices = z.object({ nameProperty: text(1, 200) });
