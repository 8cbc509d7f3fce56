import { sql } from 'kysely';
import sharp from 'sharp';
import { contractFixtures } from './contractFixtures.js';
import { CENTRE, unique } from './fixtures.js';

/** Gives an organisation a record of every kind, with `mark` in its text. Gives them by kind. */
export const addOneOfEverything = async (organisation, mark) => {
  const { admin, operator, add } = organisation;
  const make = contractFixtures(organisation);
  const name = () => unique(mark);
  const team = await add.team({ name: name() });
  const zone = await add.zone({ name: name(), teamIds: [team.id] });
  const zoneId = zone.id;
  const holder = await add.user('worker', { name: name(), teamId: team.id });
  const container = await add.container({ code: name(), zoneId });
  const facility = await add.facility({ name: name(), zoneId });
  const vehicle = await add.vehicle({ plate: name() });
  const stops = [{ containerId: container.id, order: 1 }];
  const route = await admin.post('/routes', {
    name: name(),
    zoneId,
    vehicleId: vehicle.id,
    depotLat: CENTRE.lat,
    depotLng: CENTRE.lng,
    stops,
  });
  const beneficiary = await make.beneficiary({ name: name() });
  const contract = await make.contract({
    number: name(),
    beneficiaryId: beneficiary.id,
    zoneIds: [zoneId],
  });
  const serviceLine = await make.line(contract);
  const exception = await make.exception(contract, '2098-01-01', '2098-01-02', {
    label: name(),
  });
  const task = await add.task({
    title: name(),
    zoneId,
    containerId: container.id,
    contractId: contract.id,
    assigneeTeamId: team.id,
  });
  const shift = await holder.post('/shifts/start');
  const image = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  const { event: photo } = await holder.post(
    `/tasks/${task.id}/photos`,
    image,
    { 'content-type': 'image/jpeg' },
  );
  await holder.post(`/tasks/${task.id}/events`, {
    toStatus: 'blocked',
    note: name(),
  });
  const key = await admin.post('/ingest-keys', {
    name: name(),
    kind: 'readings',
  });
  await operator.post('/sensor-readings', {
    sensorId: container.sensorId,
    fillPct: 90,
    at: task.createdAt,
  });
  const [alert] = (await operator.get('/alerts')).items;
  const [notification] = (await admin.get('/notifications')).items;
  return {
    team,
    zone,
    user: holder.user,
    container,
    facility,
    vehicle,
    route,
    beneficiary,
    contract,
    serviceLine,
    exception,
    task,
    shift,
    photo,
    key,
    alert,
    notification,
  };
};

/** The id that a field such as `assigneeTeamId` stands for. */
export const idFinder = records => field =>
  (
    Object.entries(records).find(([kind]) =>
      field.toLowerCase().endsWith(`${kind.toLowerCase()}id`),
    )?.[1] ?? records.task
  ).id;

/** Every row that an organisation has, as text. */
export const everythingStored = ({ transact }) =>
  transact(async tx => {
    const tables = await tx.column(
      sql`select tablename from pg_tables where schemaname = current_schema() and rowsecurity order by 1`,
    );
    return Promise.all(
      tables.map(table =>
        tx.column(sql`select r::text from ${sql.table(table)} r order by 1`),
      ),
    );
  });
