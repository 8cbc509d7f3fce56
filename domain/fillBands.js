import { HOUR_MS, MINUTE_MS } from './time.js';

// The bands are fixed, whatever an organisation's alert threshold.
const MEDIUM_FROM_PCT = 50;
const HIGH_FROM_PCT = 80;
export const SOON_HOURS = 12;

export const FILL_BANDS = ['high', 'medium', 'low'];
/** Every container is in exactly one of these. */
export const CONDITIONS = [...FILL_BANDS, 'offline', 'damaged', 'unknown'];

export const fillBand = fillPct => {
  if (fillPct >= HIGH_FROM_PCT) return 'high';
  return fillPct >= MEDIUM_FROM_PCT ? 'medium' : 'low';
};

// The server's timestamps sort as text, which spares parsing 20,000 of them.
const asText = ms => new Date(ms).toISOString();

/** Gives `container => condition` at one moment. A sensor goes offline by time alone. */
export const conditionAt = (now, { sensorOfflineMin }) => {
  const silentUntil = asText(now - sensorOfflineMin * MINUTE_MS);
  return ({ status, fillPct, fillAt }) => {
    if (status === 'damaged') return 'damaged';
    if (fillPct === null) return 'unknown';
    if (status === 'offline' || fillAt <= silentUntil) return 'offline';
    return fillBand(fillPct);
  };
};

/** Gives `container => boolean`: not full yet, but forecast to be within 12 hours. */
export const isFullSoonAt = now => {
  const until = asText(now + SOON_HOURS * HOUR_MS);
  return ({ fullAt }) => fullAt !== null && fullAt <= until;
};

const SERVICE_FOR = { damaged: 'repair', offline: 'inspection' };

/** The work that a container in this condition most likely needs. */
export const serviceFor = condition => SERVICE_FOR[condition] ?? 'collection';
