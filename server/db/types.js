import pg from 'pg';

const { INT8, NUMERIC, DATE, TIME, TIMESTAMPTZ } = pg.types.builtins;
const DATE_ARRAY = 1182;
const TEXT_ARRAY = 1009;

// "2027-01-06 07:00:00.12+00": sessions run in UTC, so no Date is needed.
const toIsoInstant = text => {
  const fraction = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${fraction}Z`;
};

/** Values leave the database as they go on the wire. */
export const wireTypes = new pg.TypeOverrides();
wireTypes.setTypeParser(INT8, Number);
wireTypes.setTypeParser(NUMERIC, Number);
wireTypes.setTypeParser(DATE, text => text);
wireTypes.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY));
wireTypes.setTypeParser(TIME, text => text.slice(0, 5));
wireTypes.setTypeParser(TIMESTAMPTZ, toIsoInstant);
