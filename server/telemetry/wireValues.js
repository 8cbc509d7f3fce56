// Outside senders write one value in several ways. These give it in ours, or else
// in a form that the input's schema refuses.

const LAST_EPOCH_SECOND = 2_147_483_647;
const ISO_WITH_ZONE = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

export const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

export const textFrom = value =>
  value == null || typeof value === 'object' ? undefined : String(value).trim();

/** Undefined when absent or blank, and NaN when it is no number. */
export const numberFrom = value => {
  const text = textFrom(value);
  if (text) return Number(text);
  return value == null || text === '' ? undefined : NaN;
};

/** From epoch seconds, epoch milliseconds or ISO 8601. Absent means `now`. */
export const instantFrom = (value, now) => {
  const epoch = numberFrom(value);
  if (epoch === undefined) return new Date(now).toJSON();
  if (!Number.isNaN(epoch))
    return new Date(epoch < LAST_EPOCH_SECOND ? epoch * 1000 : epoch).toJSON();
  // An offset's unescaped plus sign arrives as a space.
  const iso = textFrom(value)?.replace(' ', '+');
  return ISO_WITH_ZONE.test(iso) ? new Date(iso).toJSON() : null;
};
