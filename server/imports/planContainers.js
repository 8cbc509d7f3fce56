import { createHash } from 'node:crypto';
import { containerInput } from '../../domain/schemas/places.js';
import { validate } from '../../domain/validation.js';
import { DEFAULT_CAPACITY_L } from '../../domain/vocabulary.js';
import { containerReader } from './containerRows.js';
import { Plan } from './Plan.js';
import { firstFault, RowFault } from './refusals.js';
import { zoneFinder } from './zoneFinder.js';

const CODE_LENGTH = 8;

/** Codes follow from the position, so the same file always gives the same ones. */
const codeMaker = () => {
  const uses = new Map();
  return ({ lat, lng }) => {
    const digest = createHash('sha256')
      .update(`${lat.toFixed(6)},${lng.toFixed(6)}`)
      .digest();
    const letters = digest.readBigUInt64BE().toString(36).slice(-CODE_LENGTH);
    const code = `C-${letters.toUpperCase()}`;
    const use = (uses.get(code) ?? 0) + 1;
    uses.set(code, use);
    return use === 1 ? code : `${code}-${use}`;
  };
};

const chooseZone = (zonesAt, { lat, lng }, known, fallbackId) => {
  const refuse = cause => new RowFault('position', `importRow.${cause}`);
  if (lat === 0 && lng === 0) throw refuse('zero_position');
  const holding = zonesAt({ lat, lng });
  if (holding.length > 0) {
    const preferred = [known?.zoneId, fallbackId];
    return { id: preferred.find(id => holding.includes(id)) ?? holding[0] };
  }
  if (known?.lat === lat && known.lng === lng)
    return { id: known.zoneId, outside: true };
  if (zonesAt({ lat: lng, lng: lat }).length > 0) throw refuse('swapped');
  if (!fallbackId) throw refuse('no_zone');
  return { id: fallbackId, outside: true };
};

/** A known container keeps whatever its row leaves out. */
const complete = (said, known, defaultType, zoneId) => {
  const type = said.type ?? known?.type ?? defaultType;
  if (!type) throw new RowFault('type', 'importRow.no_type');
  return {
    code: said.code,
    lat: said.lat,
    lng: said.lng,
    zoneId,
    type,
    capacityL:
      said.capacityL ??
      (type === known?.type ? known.capacityL : DEFAULT_CAPACITY_L[type]),
    sensorId: said.sensorId ?? known?.sensorId ?? null,
  };
};

export const planContainers = (table, { options, stored, t }) => {
  const { read, headingOf } = containerReader(table, options.columns);
  const zonesAt = zoneFinder(stored.zones);
  const zoneNames = new Map(stored.zones.map(zone => [zone.id, zone.name]));
  const byCode = new Map(stored.containers.map(each => [each.code, each]));
  const sensorOwners = new Map(
    stored.containers.map(each => [each.sensorId?.toLowerCase(), each.code]),
  );
  const rowByCode = new Map();
  const makeCode = codeMaker();
  const plan = new Plan();
  plan.reply.outsideZones = 0;

  const claim = ({ code, sensorId }, row) => {
    if (rowByCode.has(code)) {
      const params = { code, row: rowByCode.get(code) };
      throw new RowFault('code', 'importRow.repeated_code', params);
    }
    if (sensorId) {
      const owner = sensorOwners.get(sensorId.toLowerCase()) ?? code;
      if (owner !== code)
        throw new RowFault('sensorId', 'importRow.sensor_taken', {
          code: owner,
        });
      sensorOwners.delete(byCode.get(code)?.sensorId?.toLowerCase());
      sensorOwners.set(sensorId.toLowerCase(), code);
    }
    rowByCode.set(code, row.number);
  };

  const planRow = row => {
    const said = read(row);
    said.code ??= makeCode(said);
    const known = byCode.get(said.code);
    const zone = chooseZone(zonesAt, said, known, options.zoneId);
    const record = complete(said, known, options.type, zone.id);
    const { problems } = validate(containerInput, record);
    if (problems) throw firstFault(problems);
    claim(record, row);
    if (zone.outside) plan.reply.outsideZones += 1;
    plan.accept(record, {
      known,
      changed: Object.keys(record).some(key => record[key] !== known?.[key]),
      preview: () => ({
        ...record,
        row: row.number,
        zoneName: zoneNames.get(zone.id),
      }),
    });
  };

  const describe = ({ field, key, params }) => ({
    column: headingOf(field),
    message: t(key, params),
  });
  for (const row of table.rows) plan.attempt(row, () => planRow(row), describe);
  return plan;
};
