import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contractFixtures } from '../server/testing/contractFixtures.js';
import { setUpJourneys } from './testing/journey.js';

const journeys = setUpJourneys();
const { newOrganisation, openApp } = journeys;

const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();
const pressStarting = (page, start, role = 'button') =>
  page
    .getByRole(role, { name: new RegExp(`^${start}`) })
    .last()
    .click();
const fill = (page, label, text) =>
  page.getByLabel(label, { exact: true }).last().fill(text);
const see = (page, text) =>
  page.getByText(text).filter({ visible: true }).last().waitFor();
const answer = (page, question, name) =>
  page
    .getByRole('dialog', { name: question })
    .getByRole('button', { name, exact: true })
    .click();

test('a beneficiary that a contract names cannot be deleted', async () => {
  const organisation = await newOrganisation();
  const contract = await contractFixtures(organisation).contract();
  const page = await openApp({
    as: organisation.operator,
    path: '/beneficiaries',
  });
  await pressStarting(page, contract.beneficiaryName);
  await press(page, 'Delete');
  await answer(page, `Delete ${contract.beneficiaryName}?`, 'Delete');
  await see(page, `Used by contract ${contract.number}`);
  assert.equal(
    (await organisation.operator.get('/beneficiaries')).items.length,
    1,
  );
});

test('generating a day twice makes one task, and ending says what it will cancel', async () => {
  const organisation = await newOrganisation();
  const make = contractFixtures(organisation);
  const contract = await make.contract();
  await make.line(contract);
  const page = await openApp({
    as: organisation.operator,
    path: `/contracts/${contract.id}?tab=schedule`,
  });
  const generate = async () => {
    await press(page, 'Generate');
    await fill(page, 'First day', '2099-03-01');
    await fill(page, 'Last day', '2099-03-01');
    await press(page, 'Generate tasks');
  };
  await generate();
  await answer(page, '1 task generated', 'Close');
  await generate();
  await answer(page, 'No new tasks', 'OK');
  assert.equal((await make.tasksOf(contract)).length, 1);

  await press(page, 'More actions');
  await pressStarting(page, 'End contract');
  await see(page, 'This cancels 1 future task.');
  await answer(page, `End ${contract.number}?`, 'End contract');
  await see(page, 'The schedule is kept as a record.');
  assert.deepEqual(await make.tasksOf(contract, 'status=open'), []);
});

test('activating says how many of today’s tasks are overdue at once', async () => {
  journeys.server.clock.set(new Date(new Date().setUTCHours(12)));
  const organisation = await newOrganisation();
  const make = contractFixtures(organisation);
  const contract = await make.contract({ status: 'draft' });
  await make.line(contract, { windowEnd: '14:00' });
  const page = await openApp({
    as: organisation.operator,
    path: `/contracts/${contract.id}?tab=schedule`,
  });
  await press(page, 'Activate');
  await see(page, 'It will be overdue at once');
  await answer(page, `Activate ${contract.number}?`, 'Cancel');

  await make.line(contract, { windowEnd: '23:00' });
  await press(page, 'Activate');
  await see(page, '1 of them will be overdue at once');
});

test('an operator writes a contract with a night line and activates it', async () => {
  const organisation = await newOrganisation();
  const { operator, add } = organisation;
  const zone = await add.zone({ name: 'Zone North' });
  await Promise.all([
    add.container({ zoneId: zone.id }),
    add.container({ zoneId: zone.id }),
    add.container(),
    add.team({ name: 'Team B' }),
  ]);
  const page = await openApp({ as: operator, path: '/contracts/edit' });
  await press(page, 'Add beneficiary');
  await fill(page, 'Name', 'North Municipality');
  await press(page, 'Save');
  await page
    .getByRole('button', { name: 'Beneficiary: North Municipality' })
    .waitFor();
  await fill(page, 'Contract number', 'RYD-1');
  await fill(page, 'Value', '١٢٥٠٠٠٠٫٥');
  await fill(page, 'Start date', '2099-03-01');
  await press(page, '1 year', 'radio');
  await pressStarting(page, 'Zones:');
  await press(page, 'Zone North', 'checkbox');
  await press(page, 'Done (1)');
  await pressStarting(page, 'All in Zone North: containers');
  await see(page, '2 added');
  await press(page, 'Save');

  await press(page, 'Add service line');
  await press(page, 'Cleaning', 'radio');
  await press(page, 'Weekly', 'radio');
  await press(page, 'Save');
  await see(page, 'Choose at least one weekday');
  for (const weekday of ['Sun', 'Mon', 'Tue', 'Wed', 'Thu'])
    await pressStarting(page, weekday, 'checkbox');
  await fill(page, 'Window opens', '22:00');
  await fill(page, 'Due by', '04:00');
  await see(page, 'Ends the next day.');
  await page
    .getByRole('list', { name: 'Next dates' })
    .getByText('5 Mar')
    .waitFor();
  await pressStarting(page, 'Team:');
  await press(page, 'Team B', 'radio');
  await press(page, 'Save');
  await page
    .getByRole('button', {
      name: 'Cleaning, Zone North, Sun–Thu, 22:00–04:00, Team B',
    })
    .waitFor();

  await press(page, 'Activate');
  await see(page, 'The next day with work is 1 Mar 2099.');
  await answer(page, 'Activate RYD-1?', 'Activate');
  await see(page, 'Each day’s tasks are made automatically');
  const [saved] = (await operator.get('/contracts')).items;
  assert.deepEqual(
    [
      saved.status,
      saved.startDate,
      saved.endDate,
      saved.valueHalalas,
      saved.containerIds.length,
    ],
    ['active', '2099-03-01', '2100-02-28', 125_000_050, 2],
  );
});

test('a new line warns when today’s window has closed', async () => {
  const organisation = await newOrganisation();
  const { id } = await contractFixtures(organisation).contract();
  const page = await openApp({
    as: organisation.operator,
    path: `/contracts/${id}?tab=schedule`,
  });
  await page.clock.setSystemTime('2050-06-01T15:00:00+03:00');
  await press(page, 'Add service line');
  const warning = page.getByText('Today’s window has already closed');
  await warning.waitFor();
  await fill(page, 'Due by', '16:00');
  await warning.waitFor({ state: 'detached' });
});

test('Ramadan, a pause and a renewal each show at once and join the history', async () => {
  const organisation = await newOrganisation();
  const make = contractFixtures(organisation);
  const contract = await make.contract({
    number: 'RYD-2',
    startDate: '2070-01-01',
    endDate: '2070-12-31',
  });
  await make.line(contract);
  const path = `/contracts/${contract.id}`;
  const page = await openApp({
    as: organisation.operator,
    path: `${path}?tab=schedule`,
  });
  await pressStarting(page, 'Cleaning,');
  await pressStarting(page, 'Pause');
  await see(page, 'Nothing planned');

  await pressStarting(page, 'Exceptions', 'radio');
  await pressStarting(page, 'Ramadan 1493');
  await fill(page, 'Due by', '02:00');
  await press(page, 'Save');
  await see(page, '2070 · 21:00–02:00');

  await press(page, 'More actions');
  await pressStarting(page, 'Renew');
  await press(page, 'Create draft');
  await see(page, 'A draft generates no tasks.');
  await see(page, 'Paused');

  await page.goto(new URL(`/app${path}`, page.url()).href);
  await press(page, 'History');
  for (const entry of [
    'Service line paused',
    'Exception added',
    'RYD-2 renewed as RYD-2/2071',
  ])
    await see(page, entry);
});

test('a date saved in Arabic goes on the wire in Western digits', async () => {
  const organisation = await newOrganisation();
  const { operator } = organisation;
  const { id } = await contractFixtures(organisation).contract({
    status: 'draft',
  });
  const page = await openApp({
    as: operator,
    locale: 'ar',
    path: `/contracts/edit/${id}`,
  });
  await fill(page, 'تاريخ البداية', '2027-02-08');
  await see(page, '8 فبراير 2027');
  const saving = page.waitForResponse(
    reply => reply.request().method() === 'PATCH',
  );
  await press(page, 'حفظ');
  assert.equal((await saving).request().postDataJSON().startDate, '2027-02-08');
  assert.equal(
    (await operator.get(`/contracts/${id}`)).startDate,
    '2027-02-08',
  );
});
