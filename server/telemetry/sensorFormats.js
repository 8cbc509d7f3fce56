import { instantFrom, numberFrom, parseJson, textFrom } from './wireValues.js';

/** What turns a raw value into a fill, or null when the address's `empty` and `full` make no scale. */
const scaleOf = query => {
  const [empty, full] = [query.empty, query.full].map(numberFrom);
  if (empty === undefined && full === undefined) return value => value;
  if (!Number.isFinite(full - empty) || full === empty) return null;
  return value =>
    Math.min(100, Math.max(0, ((value - empty) * 100) / (full - empty)));
};

const reading = ({ eui, decoded, time }, { query, now }) => {
  const deviceId = textFrom(eui);
  const scale = scaleOf(query);
  if (!scale) return { deviceId, reason: 'bad_scale' };
  if (!decoded) return { deviceId, reason: 'not_decoded' };
  const path = (textFrom(query.field) || 'fillPct').split('.');
  const value = numberFrom(
    path.reduce((parent, name) => parent?.[name], decoded),
  );
  if (value === undefined) return { deviceId, reason: 'no_fill' };
  return {
    sent: {
      sensorId: deviceId,
      fillPct: Math.round(scale(value)),
      at: instantFrom(time, now),
    },
  };
};

/** A webhook of The Things Stack v3. */
export const decodeTtn = call => {
  const {
    end_device_ids: ids,
    uplink_message: uplink,
    received_at: time,
  } = parseJson(call.text) ?? {};
  if (!ids) return { reason: 'unreadable' };
  if (!uplink) return null;
  return reading(
    {
      eui: ids.dev_eui ?? ids.device_id,
      decoded: uplink.decoded_payload,
      time,
    },
    call,
  );
};

/** The HTTP integration of ChirpStack v4, which sends every kind of event to one address. */
export const decodeChirpstack = call => {
  if ((call.query.event ?? 'up') !== 'up') return null;
  const { deviceInfo, object, time } = parseJson(call.text) ?? {};
  if (!deviceInfo) return { reason: 'unreadable' };
  return reading({ eui: deviceInfo.devEui, decoded: object, time }, call);
};
