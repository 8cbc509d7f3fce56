import { stringify } from 'csv-stringify/sync';
import { FACILITY_KINDS, ROUND, TEAMS, workerName, ZONES } from './names.js';
import { between, oneOf, random } from './random.js';
import { depotOf, kerbSpot, toLatLng, zonePolygon } from './streets.js';

const CONTAINERS = 2000;
const CREW_SIZE = 4;
const STOPS_PER_ROUTE = 14;
const TYPES = [
  'bin240',
  'bin1100',
  'bin1100',
  'bin1100',
  'skip',
  'underground',
];

// `pace` stretches a task's time; the other three are shares of a crew's tasks.
const CREWS = [
  {
    hours: ['06:00', '14:00'],
    pace: 0.8,
    late: 0.02,
    missed: 0.002,
    offSite: 0.01,
  },
  {
    hours: ['06:00', '14:00'],
    pace: 1,
    late: 0.07,
    missed: 0.005,
    offSite: 0.03,
  },
  {
    hours: ['06:00', '14:00'],
    pace: 0.6,
    late: 0.04,
    missed: 0.005,
    offSite: 0.3,
  },
  {
    hours: ['14:00', '22:00'],
    pace: 1.5,
    late: 0.3,
    missed: 0.04,
    offSite: 0.05,
  },
  {
    hours: ['14:00', '22:00'],
    pace: 1.1,
    late: 0.12,
    missed: 0.01,
    offSite: 0.02,
  },
  {
    hours: ['22:00', '04:00'],
    pace: 0.9,
    late: 0.1,
    missed: 0.01,
    offSite: 0.06,
  },
];

const addCrew = async ({ admin, say, password }, index) => {
  const zone = await admin.post('/zones', {
    name: say(ZONES[index]),
    polygon: zonePolygon(index),
  });
  const team = await admin.post('/teams', {
    name: say(TEAMS[index]),
    zoneIds: [zone.id],
  });
  const numbers = Array.from(
    { length: CREW_SIZE },
    (_, seat) => index * CREW_SIZE + seat,
  );
  const members = await Promise.all(
    numbers.map(number =>
      admin.post('/users', {
        name: say(workerName(number)),
        email: `worker${number || ''}@example.com`,
        role: 'worker',
        teamId: team.id,
        password,
        locale: say(['en', 'ar']),
      }),
    ),
  );
  const facilities = await Promise.all(
    FACILITY_KINDS.map(kind =>
      admin.post('/facilities', {
        name: say([`${zone.name} ${kind[0]}`, `${kind[1]} ${zone.name}`]),
        kind: say(kind),
        zoneId: zone.id,
        ...toLatLng(kerbSpot(index)),
      }),
    ),
  );
  return { ...CREWS[index], index, zone, team, members, facilities };
};

const addContainers = async ({ admin }, crews) => {
  const drafts = Array.from({ length: CONTAINERS }, (_, index) => {
    const spot = kerbSpot(index % crews.length);
    return {
      code: `RY-${1001 + index}`,
      type: oneOf(TYPES),
      sensorId: random() < 0.96 ? `FS${50001 + index}` : '',
      ...toLatLng(spot),
      spot,
      pctPerDay: between(8, 36),
      emptiedAtPct: random() < 0.14 ? between(85, 100) : between(55, 79),
      phase: random(),
    };
  });
  const file = stringify(drafts, {
    header: true,
    columns: ['code', 'type', 'sensorId', 'lat', 'lng'],
  });
  await admin.post('/imports/containers', file, { 'content-type': 'text/csv' });
  return (await admin.list('/containers')).map((record, index) => ({
    ...drafts[index],
    ...record,
  }));
};

const addTruck = async ({ admin, say }, crew, seat) => {
  const number = crew.index * 2 + seat + 1;
  const vehicle = await admin.post('/vehicles', {
    plate: `${4100 + number * 37} ${say(['RYD', 'ر ي د'])}`,
    trackerId: `TRK${number}`,
    capacityKg: 8000,
    driverId: crew.members[seat + 1].id,
  });
  const depot = depotOf(crew.index);
  const { lat: depotLat, lng: depotLng } = toLatLng(depot);
  const trip = {
    zoneId: crew.zone.id,
    vehicleId: vehicle.id,
    depotLat,
    depotLng,
  };
  const served = crew.containers
    .filter(
      each =>
        each.sensorId && Math.floor((each.spot.y - depot.y) / 950) === seat,
    )
    .slice(0, STOPS_PER_ROUTE);
  const { stops } = await admin.post('/routes/optimize', {
    ...trip,
    containerIds: served.map(each => each.id),
  });
  const name = say([
    `${crew.zone.name} ${ROUND[0]} ${seat + 1}`,
    `${ROUND[1]} ${crew.zone.name} ${seat + 1}`,
  ]);
  const route = await admin.post('/routes', { ...trip, name, stops });
  return {
    vehicle,
    route,
    depot,
    driver: crew.members[seat + 1],
    stops: stops.map(stop => served.find(each => each.id === stop.containerId)),
  };
};

/** Six crews, each with its zone, people, facilities, containers and two trucks on routes. */
export const addPlaces = async demo => {
  const crews = [];
  for (const index of CREWS.keys()) crews.push(await addCrew(demo, index));
  const containers = await addContainers(demo, crews);
  for (const crew of crews) {
    crew.containers = containers.filter(each => each.zoneId === crew.zone.id);
    crew.trucks = [
      await addTruck(demo, crew, 0),
      await addTruck(demo, crew, 1),
    ];
  }
  return { crews, containers };
};
