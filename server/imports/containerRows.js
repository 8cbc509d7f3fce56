import {
  checkLocated,
  columnChoices,
  locatesRows,
} from '../../domain/schemas/imports.js';
import { parse } from '../http/Problem.js';
import {
  isBlank,
  readDegrees,
  readIdentifier,
  readLitres,
  readLocation,
  readType,
} from './cells.js';
import { placeOf, recogniseColumns } from './headings.js';
import { checkDecoded, RowFault, unusableFile } from './refusals.js';

const LISTED_HEADINGS = 12;

export const hasGeometry = table => Boolean(table.rows[0].geometry);

export const requirePlace = ({ headings }, heading) => {
  const place = placeOf(headings, heading);
  if (place < 0) throw unusableFile('no_such_column', { heading });
  return place;
};

/** Each mapped field's place in a row. */
const placeColumns = (table, given) => {
  const columns = given ?? recogniseColumns(table);
  if (!hasGeometry(table)) {
    // The first container would be lost as the heading row.
    if (/^-?\d+[.,]\d/.test(columns.lat ?? columns.location))
      throw unusableFile('no_headings');
    if (given) parse(columnChoices.superRefine(checkLocated), given);
    else if (!locatesRows(columns)) {
      const headings = table.headings.slice(0, LISTED_HEADINGS).join(', ');
      throw unusableFile('no_coordinates', { headings });
    }
  }
  return Object.fromEntries(
    Object.entries(columns)
      .filter(([, heading]) => heading)
      .map(([field, heading]) => [field, requirePlace(table, heading)]),
  );
};

const readPoint = ({ type, coordinates }) => {
  const single = type === 'MultiPoint' && coordinates?.length === 1;
  const position = single ? coordinates[0] : coordinates;
  if (!(single || type === 'Point') || !Array.isArray(position))
    throw new RowFault('geometry', 'importRow.not_point');
  return {
    lat: readDegrees('lat', position[1], 'geometry'),
    lng: readDegrees('lng', position[0], 'geometry'),
  };
};

/**
 * `read(row)` gives what a row says of its container, with null for what it leaves
 * out, or throws a RowFault. `headingOf(field)` names the column to blame.
 */
export const containerReader = (table, givenColumns) => {
  const places = placeColumns(table, givenColumns);
  const { headings } = table;
  const hasPair = 'lat' in places && 'lng' in places;

  const read = ({ cells, geometry }) => {
    // An unquoted comma inside a value moves every later cell along.
    if (!cells.slice(headings.length).every(isBlank))
      throw new RowFault(null, 'importRow.extra_cells');
    const cell = field => {
      checkDecoded(cells[places[field]]);
      return cells[places[field]];
    };
    const readPosition = () => {
      if (geometry) return readPoint(geometry);
      if (!hasPair) return readLocation(cell('location'));
      return {
        lat: readDegrees('lat', cell('lat')),
        lng: readDegrees('lng', cell('lng')),
      };
    };
    const code = readIdentifier('code', cell('code'));
    if (!code && 'code' in places) throw new RowFault('code', 'field.required');
    const { lat, lng } = readPosition();
    return {
      code,
      lat,
      lng,
      type: readType(cell('type')),
      capacityL: readLitres(cell('capacityL')),
      sensorId: readIdentifier('sensorId', cell('sensorId')),
    };
  };

  const headingOf = field => {
    if (field !== 'position' && field !== 'geometry')
      return headings[places[field]] ?? null;
    if (hasGeometry(table)) return 'geometry';
    return headings[hasPair ? places.lat : places.location];
  };

  return { read, headingOf };
};
