import { addDays } from '../domain/time.js';
import { CLIENTS, CONTACT, HOLIDAY } from './names.js';

const WORKWEEK = [0, 1, 2, 3, 4];

const idsOf = records => records.map(record => record.id);

const line = (crew, serviceType, targetType, targets, timing) => ({
  serviceType,
  targetType,
  targetIds: idsOf(targets),
  teamId: crew.team.id,
  windowStart: crew.hours[0],
  windowEnd: crew.hours[1],
  frequency: 'daily',
  ...timing,
});

const rounds = crew =>
  line(
    crew,
    'collection',
    'route',
    crew.trucks.map(truck => truck.route),
  );
const sweeping = crew =>
  line(crew, 'cleaning', 'zone', [crew.zone], { weekdays: WORKWEEK });
const inspection = crew =>
  line(crew, 'inspection', 'zone', [crew.zone], {
    frequency: 'monthly',
    dayOfMonth: 15,
  });
const washing = crew =>
  line(crew, 'maintenance', 'container', crew.containers.slice(0, 4), {
    frequency: 'weekly',
    weekdays: [1, 4],
  });
const facilityCare = kind => crew =>
  line(crew, 'cleaning', 'facility', [crew.facilities[kind]], {
    priority: 'high',
  });

/** Healthy, at risk (near its end with much undone), later suspended, and draft contracts. */
export const addContracts = async ({ admin, say, today, firstDay }, crews) => {
  const clients = await Promise.all(
    CLIENTS.map(({ type, name }) =>
      admin.post('/beneficiaries', {
        type,
        name: say(name),
        contactLabel: say(CONTACT),
      }),
    ),
  );
  const add = async (
    number,
    client,
    valueSar,
    daysLeft,
    crewIndexes,
    services,
    fields,
  ) => {
    const serving = crewIndexes.map(index => crews[index]);
    const lines = serving.flatMap(crew =>
      services.map(service => service(crew)),
    );
    const linked = type =>
      lines
        .filter(each => each.targetType === type)
        .flatMap(each => each.targetIds);
    const contract = await admin.post('/contracts', {
      number: `WO-${number}`,
      beneficiaryId: clients[client].id,
      valueHalalas: valueSar * 100,
      status: 'active',
      startDate: firstDay,
      endDate: addDays(today, daysLeft),
      zoneIds: serving.map(crew => crew.zone.id),
      facilityIds: linked('facility'),
      containerIds: linked('container'),
      routeIds: linked('route'),
      ...fields,
    });
    for (const each of lines)
      await admin.post('/service-lines/batch', {
        ...each,
        contractId: contract.id,
      });
    return contract;
  };
  const main = await add(
    1041,
    0,
    4_850_000,
    304,
    [0, 1, 2],
    [rounds, sweeping, washing, inspection],
  );
  await add(1042, 1, 2_960_000, 120, [3, 4, 5], [rounds, sweeping, inspection]);
  const atRisk = await add(1047, 2, 186_000, 8, [3, 4], [facilityCare(1)]);
  const suspended = await add(
    1052,
    3,
    420_000,
    210,
    [0, 1, 5],
    [facilityCare(0)],
  );
  await add(1060, 3, 915_000, 394, [2, 4], [facilityCare(0), washing], {
    status: 'draft',
    startDate: addDays(today, 30),
  });
  await admin.post('/schedule-exceptions', {
    contractId: main.id,
    label: say(HOLIDAY),
    action: 'skip',
    from: addDays(today, -17),
    to: addDays(today, -16),
  });
  return { atRisk, suspended };
};
