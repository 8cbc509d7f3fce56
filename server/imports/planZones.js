import { zoneInput } from '../../domain/schemas/places.js';
import { validate } from '../../domain/validation.js';
import { isBlank, textOf } from './cells.js';
import { requirePlace } from './containerRows.js';
import { placeOf } from './headings.js';
import { Plan } from './Plan.js';
import {
  checkDecoded,
  firstFault,
  RowFault,
  unusableFile,
} from './refusals.js';

/** The properties that look like a name, the likeliest first. */
export const nameProperties = ({ headings }, locale) =>
  `name, name ${locale}, الاسم, zone name, zone, اسم المنطقة, المنطقة, name ar, name en, district, اسم الحي, الحي, title, label`
    .split(', ')
    .map(name => headings[placeOf(headings, name)])
    .filter(Boolean);

const partsOf = ({ type, coordinates }) => {
  if (type === 'Polygon') return [coordinates];
  const isMulti = type === 'MultiPolygon' && Array.isArray(coordinates);
  return isMulti && coordinates.length > 0 ? coordinates : [null];
};

const identity = ({ name, polygon }) =>
  JSON.stringify([name, polygon.coordinates]);

const readZone = (name, coordinates) => {
  if (!name) throw new RowFault('name', 'importRow.no_name');
  if (!coordinates) throw new RowFault('polygon', 'importRow.not_polygon');
  const polygon = { type: 'Polygon', coordinates };
  const { data, problems } = validate(zoneInput, { name, polygon });
  // Only the polygon's own rules have words that suit a file.
  if (problems?.polygon && !problems.polygon.key.startsWith('polygon_'))
    throw new RowFault('polygon', 'importRow.not_polygon');
  if (problems) throw firstFault(problems);
  return { name: data.name, polygon: data.polygon };
};

export const planZones = (table, { options, stored, orgLocale, t }) => {
  // A feature that lacks the first, such as an English name, takes the next.
  const places = [options.nameProperty, ...nameProperties(table, orgLocale)]
    .filter(Boolean)
    .map(heading => requirePlace(table, heading));
  if (places.length === 0) throw unusableFile('no_name_property');
  const seen = new Set(stored.zones.map(identity));
  const plan = new Plan();

  for (const row of table.rows) {
    const place = places.find(each => !isBlank(row.cells[each])) ?? places[0];
    const name = textOf(row.cells[place]);
    checkDecoded(name);
    const describe = ({ field, key, params }) => {
      const cause = t(key, params);
      return {
        column: field === 'name' ? table.headings[place] : 'geometry',
        message:
          field === 'name' ? cause : t('importRow.named', { name, cause }),
      };
    };
    const planPart = coordinates => {
      const zone = readZone(name, coordinates);
      const known = seen.has(identity(zone));
      seen.add(identity(zone));
      const preview = () => ({ row: row.number, name });
      plan.accept(zone, { known, changed: !known, preview });
    };
    for (const part of partsOf(row.geometry))
      plan.attempt(row, () => planPart(part), describe);
  }
  return plan;
};
