import { checkRowCount, unusableFile } from './refusals.js';

const MAX_PROPERTIES = 300;
const isObject = value => typeof value === 'object' && value !== null;

const featuresIn = json => {
  if (json?.type === 'FeatureCollection') return json.features;
  if (json?.type === 'Feature') return [json];
  return json?.coordinates && [{ geometry: json }];
};

/** Plain values by name; those one level down are named as in `data.id`. */
const flatten = (properties, prefix = '') =>
  Object.entries(isObject(properties) ? properties : {}).flatMap(
    ([name, value]) => {
      if (!isObject(value)) return [[prefix + name, value]];
      return prefix || Array.isArray(value) ? [] : flatten(value, `${name}.`);
    },
  );

/** GeoJSON as a table of its properties. A row is a feature, and has its `geometry`. */
export const readFeatures = bytes => {
  let features;
  try {
    features = featuresIn(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw unusableFile('not_geojson');
  }
  if (!Array.isArray(features)) throw unusableFile('not_geojson');
  checkRowCount(features.length);

  const places = new Map();
  const rows = features.map((feature, index) => {
    const { id, properties, geometry } = feature ?? {};
    const cells = [];
    for (const [name, value] of [
      ...flatten(id === undefined ? {} : { id }),
      ...flatten(properties),
    ]) {
      if (!places.has(name) && places.size < MAX_PROPERTIES)
        places.set(name, places.size);
      if (places.has(name)) cells[places.get(name)] = value;
    }
    return { number: index + 1, cells, geometry: geometry ?? {} };
  });
  return { headings: [...places.keys()], rows };
};
