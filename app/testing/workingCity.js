import { contractFixtures } from '../../server/testing/contractFixtures';
import { newOrganisation } from '../../services/testing';

/** An organisation with one of everything, and work that is done, blocked and open. */
export const newWorkingCity = async () => {
  const org = await newOrganisation();
  const { admin, operator, worker, add } = org;
  const contracts = contractFixtures(org);
  const at = new Date().toISOString();
  const today = at.slice(0, 10);

  const zone = await add.zone();
  const zoneId = zone.id;
  const team = await add.team({ zoneIds: [zoneId] });
  await admin.patch(`/users/${worker.user.id}`, { teamId: team.id });
  const vehicle = await add.vehicle({ driverId: worker.user.id });
  const facility = await add.facility({ zoneId, lng: 46.62 });
  const container = await add.container({ zoneId });
  const stops = [container, await add.container({ zoneId, lat: 24.78 })];
  const route = await operator.post('/routes', {
    zoneId,
    vehicleId: vehicle.id,
    depotLat: 24.71,
    depotLng: 46.61,
    stops: stops.map(({ id }, order) => ({ containerId: id, order })),
  });
  const { sensorId } = container;
  await operator.post('/sensor-readings', { sensorId, fillPct: 85, at });
  const { trackerId } = vehicle;
  const place = { lat: 24.72, lng: 46.68, heading: 90 };
  await operator.post('/vehicle-positions', { trackerId, ...place, at });

  const beneficiary = await contracts.beneficiary();
  const contract = await contracts.contract({
    beneficiaryId: beneficiary.id,
    zoneIds: [zoneId],
    containerIds: [container.id],
    facilityIds: [facility.id],
    routeIds: [route.id],
  });
  const line = await contracts.line(contract);
  const exception = await contracts.exception(contract, today, today);

  await worker.post('/shifts/start', {});
  const taskAfter = async (...moves) => {
    const task = await add.task({
      zoneId,
      containerId: container.id,
      contractId: contract.id,
      assigneeUserId: worker.user.id,
    });
    for (const move of moves) {
      await worker.post(`/tasks/${task.id}/events`, move);
    }
    return task;
  };
  await taskAfter({ toStatus: 'in_progress' }, { toStatus: 'done' });
  await taskAfter({ toStatus: 'blocked', note: 'The gate is locked' });
  const task = await taskAfter({ toStatus: 'in_progress' });

  return {
    ...org,
    /** A record for each word that leads to an id in a screen's address. */
    records: {
      beneficiaries: beneficiary,
      containers: container,
      contracts: contract,
      exceptions: exception,
      facilities: facility,
      lines: line,
      routes: route,
      tasks: task,
      teams: team,
      users: worker.user,
      vehicles: vehicle,
      workers: worker.user,
      zones: zone,
    },
  };
};
