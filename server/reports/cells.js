import { clockTime } from '../../domain/time.js';

/**
 * CSV columns from `{field: convert}`, headed by `reportColumn.<field>`. With null
 * for `convert` the value is written as it is, and an absent value is left empty.
 */
export const columnsOf = (t, fields) =>
  Object.entries(fields).map(([field, convert]) => ({
    heading: t(`reportColumn.${field}`),
    value: row =>
      convert && row[field] !== null ? convert(row[field]) : row[field],
  }));

/** Words a term. Each is looked up once, since a file may hold a million. */
export const termIn = (t, group) => {
  const words = {};
  return term => (words[term] ??= t(`${group}.${term}`));
};

export const timeIn = org => instant => clockTime(instant, org.timeZone);
