import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { contractFixtures } from '../testing/contractFixtures.js';
import { startTestServer } from '../testing/harness.js';

const server = await startTestServer();
after(server.close);
server.clock.set('2027-02-01T09:00+03:00');
const organisation = await server.newOrganisation();
const { admin, operator, add } = organisation;
const make = contractFixtures(organisation);

const fieldsRefused = async (method, path, body) =>
  (await assertRefused(operator.request(method, path, body), 422, 'invalid'))
    .fields;
const linesOf = async contract =>
  (await operator.get(`/service-lines?contractId=${contract.id}`)).items;

test('a beneficiary cannot be deleted while a contract names it', async () => {
  const contract = await make.contract({ status: 'draft' });
  await make.line(contract);
  const path = `/beneficiaries/${contract.beneficiaryId}`;
  const { message } = await assertRefused(
    operator.request('DELETE', path),
    409,
    'in_use',
  );
  assert.equal(message, `Used by contract ${contract.number}`);
  await operator.delete(`/contracts/${contract.id}`);
  await operator.delete(path);
});

test('a contract keeps its dates and a 64-bit value, and is found by its beneficiary', async () => {
  const { id } = await make.beneficiary({ name: 'أمانة الرياض' });
  const contract = await make.contract({
    beneficiaryId: id,
    startDate: '2027-03-01',
    valueHalalas: 900_000_000_000_01,
    status: undefined,
  });
  const { items } = await operator.get(
    `/contracts?status=draft&q=${encodeURIComponent('امانه')}`,
  );
  assert.deepEqual(
    items.map(each => [each.id, each.startDate, each.valueHalalas]),
    [[contract.id, '2027-03-01', 900_000_000_000_01]],
  );
});

test('a bad contract is refused beside its field', async () => {
  const body = await make.contractBody();
  const stranger = await server.newOrganisation();
  for (const wrong of [
    { endDate: '2019-12-31' },
    { valueHalalas: -1 },
    { status: 'ended' },
    { zoneIds: [(await stranger.add.zone()).id] },
  ]) {
    const fields = await fieldsRefused('POST', '/contracts', {
      ...body,
      ...wrong,
    });
    assert.deepEqual(Object.keys(fields), Object.keys(wrong));
  }
  await operator.post('/contracts', body);
  const { fields } = await assertRefused(
    operator.request('POST', '/contracts', body),
    409,
    'duplicate',
  );
  assert.deepEqual(Object.keys(fields), ['number']);
});

test('only the allowed status moves are taken, and an ended schedule is fixed', async () => {
  const contract = await make.contract({ status: 'draft' });
  const refuse = status =>
    assertRefused(
      operator.request('PATCH', `/contracts/${contract.id}`, { status }),
      409,
      'illegal_status_change',
    );
  await refuse('suspended');
  await refuse('ended');
  await make.setStatus(contract, 'active');
  await refuse('draft');
  await make.setStatus(contract, 'suspended');
  await assertRefused(
    operator.request('POST', `/contracts/${contract.id}/generate`, {
      from: '2027-02-01',
      to: '2027-02-01',
    }),
    409,
    'contract_not_active',
  );
  await make.setStatus(contract, 'ended');
  await refuse('active');
  await assertRefused(
    operator.request('POST', '/service-lines', make.lineBody(contract)),
    409,
    'contract_ended',
  );
});

test('a line that could never run is refused beside its field', async () => {
  const contract = await make.contract();
  for (const [field, wrong] of [
    ['weekdays', { frequency: 'weekly' }],
    ['weekdays', { weekdays: [7] }],
    ['dayOfMonth', { frequency: 'monthly' }],
    ['windowEnd', { windowEnd: '06:00' }],
    ['targetId', { targetId: (await add.zone()).id }],
    ['targetId', { targetType: 'container' }],
    ['teamId', { teamId: contract.id }],
    ['contractId', { contractId: contract.zoneIds[0] }],
  ]) {
    const fields = await fieldsRefused(
      'POST',
      '/service-lines',
      make.lineBody(contract, wrong),
    );
    assert.deepEqual(Object.keys(fields), [field]);
  }
  assert.deepEqual(await linesOf(contract), []);
});

test('unlinking a target that a line uses names that line', async () => {
  const zone = await add.zone({ name: 'Zone North' });
  const team = await add.team({ name: 'Team B' });
  const contract = await make.contract({ zoneIds: [zone.id] });
  const line = await make.line(contract, {
    weekdays: [4, 0, 1, 2, 3],
    windowStart: '22:00',
    windowEnd: '04:00',
    teamId: team.id,
  });
  const unlink = () =>
    operator.request('PATCH', `/contracts/${contract.id}`, { zoneIds: [] });
  const { fields } = await assertRefused(unlink(), 409, 'in_use');
  assert.match(
    fields.zoneIds,
    /Cleaning, Zone North, Sun–Thu, 22:00–04:00, Team B/,
  );
  await operator.delete(`/service-lines/${line.id}`);
  assert.equal((await unlink()).status, 200);
});

test('one request adds a line for many targets, or for none; a renewal copies them', async () => {
  const containers = await Promise.all(
    [1, 2, 3, 4].map(number => add.container({ code: `BATCH-${number}` })),
  );
  const [unlinked, ...containerIds] = containers.map(({ id }) => id);
  const contract = await make.contract({ containerIds });
  const body = make.lineBody(contract, {
    targetType: 'container',
    targetIds: containerIds.toReversed(),
  });
  assert.ok(
    (
      await fieldsRefused('POST', '/service-lines/batch', {
        ...body,
        targetIds: [...containerIds, unlinked],
      })
    ).targetIds,
  );
  assert.deepEqual(await operator.post('/service-lines/batch', body), {
    created: 3,
  });
  await make.exception(contract, '2027-03-09', '2027-03-11');
  const renewal = await operator.post(`/contracts/${contract.id}/renew`, {
    number: 'Renewed',
    startDate: '2100-01-01',
    endDate: '2100-12-31',
  });
  assert.deepEqual(
    [
      renewal.status,
      renewal.valueHalalas,
      renewal.containerIds,
      renewal.renewedFromId,
    ],
    ['draft', contract.valueHalalas, contract.containerIds, contract.id],
  );
  for (const each of [contract, renewal]) {
    assert.deepEqual(
      (await linesOf(each)).map(line => line.targetId),
      containerIds,
    );
  }
  await operator.delete(`/contracts/${contract.id}`);
  assert.equal(
    (await operator.get(`/contracts/${renewal.id}`)).renewedFromId,
    null,
  );
});

test('the history says who changed what', async () => {
  const contract = await make.contract();
  const line = await make.line(contract);
  await operator.patch(`/service-lines/${line.id}`, { active: true });
  await admin.patch(`/service-lines/${line.id}`, { active: false });
  await admin.patch(`/contracts/${contract.id}`, {
    valueHalalas: 5,
    status: 'suspended',
  });
  const { items } = await operator.get(
    `/contract-history?contractId=${contract.id}`,
  );
  assert.deepEqual(
    items.map(entry => [entry.kind, entry.userName]),
    [
      ['status', admin.user.name],
      ['changed', admin.user.name],
      ['line_changed', admin.user.name],
      ['line_added', operator.user.name],
      ['created', operator.user.name],
    ],
  );
  assert.deepEqual(items[1].details.fields, [
    { field: 'valueHalalas', from: contract.valueHalalas, to: 5 },
  ]);
});

test('Ramadan and the Eids are offered from the Umm al-Qura calendar', async () => {
  const contract = await make.contract({
    startDate: '2027-02-20',
    endDate: '2027-12-31',
  });
  const { items } = await operator.get(`/contracts/${contract.id}/seasons`);
  assert.deepEqual(
    items.map(({ label, from, to }) => [label, from, to]),
    [
      ['Ramadan 1448', '2027-02-08', '2027-03-08'],
      ['Eid al-Fitr 1448', '2027-03-09', '2027-03-11'],
      ['Eid al-Adha 1448', '2027-05-16', '2027-05-19'],
    ],
  );
});

test('Distribute goes by priority, then due time, to the lightest team', async () => {
  const zone = await add.zone();
  const path = `/zones/${zone.id}/distribute`;
  await assertRefused(operator.request('POST', path), 409, 'zone_has_no_team');
  const [, busy] = await Promise.all(
    ['Gamma', 'Alpha', 'Beta'].map(name =>
      add.team({ name, zoneIds: [zone.id] }),
    ),
  );
  await add.task({ assigneeTeamId: busy.id });
  for (const [title, priority, hour] of [
    ['low', 'low', 10],
    ['later', 'normal', 15],
    ['sooner', 'normal', 12],
    ['urgent', 'urgent', 20],
  ]) {
    await add.task({
      title,
      priority,
      zoneId: zone.id,
      dueAt: `2027-02-01T${hour}:00:00Z`,
    });
  }
  const replies = await Promise.all([operator.post(path), admin.post(path)]);
  assert.deepEqual(replies.map(({ assigned }) => assigned).sort(), [0, 4]);
  const { items } = await operator.get(
    `/tasks?zoneId=${zone.id}&status=assigned`,
  );
  assert.deepEqual(
    Object.fromEntries(items.map(task => [task.title, task.assigneeName])),
    {
      urgent: 'Beta',
      sooner: 'Gamma',
      later: 'Alpha',
      low: 'Beta',
    },
  );
});
