import { keyOf, textOf } from './cells.js';

// For each field, the headings that stand for it, the surest first.
const NAMES = {
  code: 'code, container code, bin code, container id, bin id, container number, container no, bin number, bin no, asset id, asset code, الرمز, رمز, رمز الحاوية, الكود, كود, كود الحاوية, رقم الحاوية, codigo contenedor, codigo, ref, reference, id, المعرف, title',
  lat: 'lat, latitude, lat deg, gps lat, gps latitude, خط العرض, دائرة العرض, latitud, y, point y, العرض',
  lng: 'lng, lon, long, longitude, lng deg, gps lng, gps lon, gps longitude, خط الطول, longitud, x, point x, الطول',
  location:
    'lat lng, lat lon, lat long, coordinates, coords, gps, الإحداثيات, إحداثيات, location, position, الموقع',
  type: 'container type, bin type, نوع الحاوية, type, النوع, نوع',
  capacityL:
    'capacity l, capacity litres, capacity liters, capacity, volume l, litres, liters, السعة, سعة, السعة لتر, السعة باللتر, سعة الحاوية',
  sensorId:
    'sensor id, sensor, dev eui, device id, الحساس, معرف الحساس, رقم الحساس, رمز الحساس, المستشعر, معرف المستشعر, رقم المستشعر',
};

const KEYS = Object.entries(NAMES).map(([field, names]) => [
  field,
  names.split(', ').map(keyOf),
]);
const KNOWN = new Set(KEYS.flatMap(([, keys]) => keys));
const LONGEST_CODE = 60;

export const isKnownHeading = cell => KNOWN.has(keyOf(cell));

/** The place of a heading that a caller named, whatever its case. -1 if absent. */
export const placeOf = (headings, wanted) =>
  headings.includes(wanted)
    ? headings.indexOf(wanted)
    : headings.findIndex(each => keyOf(each) === (keyOf(wanted) || null));

/** The mapping from fields to headings that the headings' names suggest. */
export const recogniseColumns = ({ headings, rows = [] }) => {
  const keys = headings.map(keyOf);
  // Open-data files often have a URL as their `id`.
  const holdsCodes = place =>
    textOf(rows[0]?.cells[place]).length <= LONGEST_CODE;
  const columns = {};
  for (const [field, names] of KEYS) {
    const place = names
      .map(name => keys.indexOf(name))
      .find(each => each >= 0 && (field !== 'code' || holdsCodes(each)));
    if (place !== undefined) columns[field] = headings[place];
  }
  // Beside coordinates, a "location" is an address.
  if (columns.lat && columns.lng) delete columns.location;
  return columns;
};
