import * as z from 'zod';
import {
  deviceId,
  positionInput,
  readingInput,
} from '../../domain/schemas/telemetry.js';
import { MINUTE_MS } from '../../domain/time.js';
import { validate } from '../../domain/validation.js';
import { shareTransaction } from '../db/shareTransaction.js';
import { recordDiscards } from './discards.js';
import { applyPositions } from './positions.js';
import { applyReadings } from './readings.js';

const MAX_CLOCK_LEAD_MS = 10 * MINUTE_MS;

/** The way in for one kind of data, whichever format it came in. */
const defineChannel = ({ kind, input, idField, fold, apply, unknown }) => {
  const compiled = z.compile(input);
  const discard = (sentId, reason, source, problems) => ({
    deviceId: deviceId.safeParse(sentId).data ?? null,
    reason,
    source,
    problems,
  });

  /** What was sent, as a message to store, or one with the `reason` why not. */
  const check = (sent, { key, now, source }) => {
    const { data: message, problems } = validate(compiled, sent);
    if (problems) return discard(sent?.[idField], 'invalid', source, problems);
    message.deviceId = message[idField];
    message.ms = Date.parse(message.at);
    message.source = source;
    if (key?.deviceId && fold(key.deviceId) !== fold(message.deviceId))
      message.reason = 'wrong_device';
    else if (message.ms - now > MAX_CLOCK_LEAD_MS)
      message.reason = 'future_time';
    return message;
  };

  /** Gives, for each message, null or the reason why it was not stored. */
  const store = async (tx, messages) => {
    const known = await apply(
      tx,
      messages.filter(message => !message.reason),
    );
    const reasons = messages.map(
      message =>
        message.reason ?? (known.has(message.deviceId) ? null : unknown),
    );
    await recordDiscards(
      tx,
      kind,
      reasons
        .map((reason, index) => reason && { ...messages[index], reason })
        .filter(Boolean),
    );
    return reasons;
  };

  return {
    kind,
    input,
    discard,
    check,
    store,
    storeOne: shareTransaction(store),
  };
};

export const readingsChannel = defineChannel({
  kind: 'readings',
  input: readingInput,
  idField: 'sensorId',
  fold: id => id.toLowerCase(),
  apply: applyReadings,
  unknown: 'unknown_sensor',
});

export const positionsChannel = defineChannel({
  kind: 'positions',
  input: positionInput,
  idField: 'trackerId',
  fold: id => id,
  apply: applyPositions,
  unknown: 'unknown_tracker',
});
