import { messages } from '../../domain/messages/index.js';
import { foldForSearch, westernDigits } from '../../domain/text.js';
import { CONTAINER_TYPES, LOCALES } from '../../domain/vocabulary.js';
import { RowFault } from './refusals.js';

const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const QUOTED_LENGTH = 40;

// Most cells are one ASCII word, and cleaning them all would slow a long file.
const PLAIN = /^[!-~]*$/;

/** A cell as one line of text, without what copying and padding leave in it. */
export const textOf = cell => {
  const text = String(cell ?? '');
  if (PLAIN.test(text)) return text;
  return text
    .normalize()
    .replace(DIRECTION_MARKS, '')
    .replace(/[\s\0]+/g, ' ')
    .trim();
};

export const isBlank = cell => textOf(cell) === '';

/** The form in which headings and type names are compared. */
export const keyOf = cell =>
  foldForSearch(textOf(cell)).replace(/[^\p{L}\p{N}]/gu, '');

export const quoted = cell => {
  const text = textOf(cell);
  return text.length > QUOTED_LENGTH
    ? `${text.slice(0, QUOTED_LENGTH)}…`
    : text;
};

const fault = (field, cause, cell) =>
  new RowFault(field, `importRow.${cause}`, { value: quoted(cell) });

const numeralsOf = cell => {
  const text = textOf(cell);
  if (PLAIN.test(text)) return text;
  return westernDigits(text.normalize('NFKC'))
    .replace(/−/g, '-')
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',');
};

/** A code or a sensor ID, or null. */
export const readIdentifier = (field, cell) => {
  // Our own exports put an apostrophe before text that looks like a formula.
  const text = westernDigits(textOf(cell)).replace(/^'(?=[=+\-@])/, '');
  const mangled =
    cell instanceof Date ||
    (typeof cell === 'number' && cell >= 1e15) ||
    /^\d([.,]\d+)?E\+\d+$|^#(N\/A|[A-Z/0]+[!?])$/i.test(text);
  if (mangled) throw fault(field, 'mangled', cell);
  if (/\p{Cc}/u.test(text)) throw fault(field, 'control_characters');
  return text || null;
};

const DEGREES = /^([+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?) ?°? ?([nsew])?$/i;
const HEMISPHERES = { lat: { n: 1, s: -1 }, lng: { e: 1, w: -1 } };

/** Degrees have no thousands, so a comma can only be the decimal mark. */
const parseDegrees = (axis, cell) => {
  const [, digits, side] =
    DEGREES.exec(numeralsOf(cell).replace(',', '.')) ?? [];
  if (!side) return Number(digits);
  return digits < 0 ? NaN : digits * HEMISPHERES[axis][side.toLowerCase()];
};

export const readDegrees = (axis, cell, field = axis) => {
  if (isBlank(cell)) throw new RowFault(field, 'field.required');
  const degrees = parseDegrees(axis, cell);
  if (Number.isNaN(degrees)) throw fault(field, 'not_coordinate', cell);
  if (Math.abs(degrees) > (axis === 'lat' ? 90 : 180))
    throw fault(field, 'not_degrees', cell);
  return degrees;
};

/** "lat,lng" in one cell. With decimal commas, a space or a semicolon parts the two. */
export const readLocation = cell => {
  if (isBlank(cell)) throw new RowFault('location', 'field.required');
  const text = numeralsOf(cell).replace(/^[([] ?| ?[)\]]$/g, '');
  const [lat, lng] =
    [/ ?; ?/, / ?, /, ' ', ',']
      .map(separator => text.split(separator))
      .find(parts => parts.length === 2) ?? [];
  const isPair =
    !Number.isNaN(parseDegrees('lat', lat) + parseDegrees('lng', lng)) &&
    // "24,75" is one number with a decimal comma.
    !/^-?\d+,\d+$/.test(text);
  if (!isPair) throw fault('location', 'not_location', cell);
  return {
    lat: readDegrees('lat', lat, 'location'),
    lng: readDegrees('lng', lng, 'location'),
  };
};

const LITRES = / ?(l|ltr?|lit(re|er)s?|لتر\S*)\.?$/i;

/** Litres are whole, so a mark before three digits can only group thousands. */
export const readLitres = cell => {
  if (isBlank(cell)) return null;
  if (typeof cell === 'number') return cell;
  const digits = numeralsOf(cell)
    .replace(LITRES, '')
    .replace(/^([1-9]\d{0,2})[., ](\d{3})(?=$|[.,]\d{1,2}$)/, '$1$2')
    .replace(',', '.');
  if (!/^-?\d+(\.\d+)?(e\+?\d+)?$/i.test(digits))
    throw fault('capacityL', 'not_litres', cell);
  return Number(digits);
};

const OTHER_TYPE_NAMES = {
  bin240: ['240', '240 L', '240 لتر', 'حاوية 240 لتر'],
  bin1100: ['1100', '1100 L', '1100 لتر'],
  skip: ['كبيرة'],
  underground: ['أرضية', 'تحت الأرض'],
};

const TYPE_BY_NAME = new Map(
  CONTAINER_TYPES.flatMap(type =>
    [
      type,
      ...LOCALES.map(locale => messages[locale].containerType[type]),
      ...OTHER_TYPE_NAMES[type],
    ].map(name => [keyOf(name), type]),
  ),
);

export const typeNamed = cell =>
  TYPE_BY_NAME.get(cell) ?? TYPE_BY_NAME.get(keyOf(cell));

export const readType = cell => {
  if (isBlank(cell)) return null;
  const type = typeNamed(cell);
  if (!type) throw fault('type', 'unknown_type', cell);
  return type;
};
