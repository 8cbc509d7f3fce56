import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpJourneys } from './testing/journey.js';
import { button } from './testing/pages.js';

const journeys = setUpJourneys();

// Six full containers on a line that leads north from the zone's middle, and a half-full one.
const CODES = ['N-4', 'N-1', 'N-6', 'N-3', 'N-5', 'N-2', 'N-7'];

const zoneWithFullContainers = async () => {
  const organisation = await journeys.newOrganisation();
  const { add, operator } = organisation;
  const zone = await add.zone({ name: 'Olaya' });
  await add.vehicle();
  for (const code of CODES) {
    const step = Number(code.slice(2));
    await add.container({
      zoneId: zone.id,
      code,
      sensorId: code,
      lat: 24.76 + step * 0.005,
    });
  }
  const at = new Date().toISOString();
  await operator.post(
    '/sensor-readings',
    CODES.map(sensorId => ({
      sensorId,
      fillPct: sensorId === 'N-7' ? 50 : 90,
      at,
    })),
  );
  return { ...organisation, zone };
};

const pickDepot = page => page.getByTestId('map-frame').click();
const stopsShown = async page =>
  (await page.getByTestId('route-stop').allInnerTexts()).map(
    text => /N-\d/.exec(text)[0],
  );

test('with the server unreachable the route is ordered and approximate, and only Save waits', async () => {
  const { operator } = await zoneWithFullContainers();
  const page = await journeys.openApp({
    as: operator,
    path: '/routes/optimize',
  });
  await page.getByText('6 of 6 selected').waitFor();
  await pickDepot(page);

  await page.context().setOffline(true);
  await button(page, 'Optimize').click();
  await page.getByText('approximate').waitFor();
  assert.deepEqual(await stopsShown(page), [
    'N-1',
    'N-2',
    'N-3',
    'N-4',
    'N-5',
    'N-6',
  ]);
  assert.ok(await button(page, 'Save').isDisabled());

  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await button(page, 'Send to a team').waitFor();
  const [route] = (await operator.get('/routes')).items;
  assert.equal(route.stops.length, 6);
});

test('an operator optimizes a route, saves it and sends it to a team', async () => {
  const { operator, add, zone } = await zoneWithFullContainers();
  const team = await add.team({ name: 'Night crew', zoneIds: [zone.id] });
  const page = await journeys.openApp({ as: operator, path: '/routes' });
  await button(page, 'Optimize a route').click();

  await button(page, 'Optimize').click();
  await page.getByText('Pick the depot on the map').waitFor();
  await pickDepot(page);
  await page.getByLabel('Fill at least').fill('95');
  await page.getByText('Select 2–25 containers').waitFor();
  await page.getByLabel('Fill at least').fill('50');
  await button(page, 'Optimize').click();
  await page.getByText('Shortest route').waitFor();
  assert.equal((await stopsShown(page)).length, 7);

  await button(page, 'Back').click();
  await button(page, 'Optimize').click();
  await button(page, 'Discard').click();
  await page.getByRole('checkbox', { name: 'N-3' }).click();
  await button(page, 'Optimize').click();
  await page.getByLabel('Route name').fill('North line');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  const proposed = await stopsShown(page);
  assert.deepEqual(proposed.toSorted(), [
    'N-1',
    'N-2',
    'N-4',
    'N-5',
    'N-6',
    'N-7',
  ]);
  await button(page, 'Save').click();

  await button(page, 'Send to a team').click();
  await button(page, /^Assignee/).click();
  await page.getByRole('radio', { name: 'Night crew' }).click();
  await button(page, 'Create task').click();
  await button(page, 'Send to a team').waitFor();

  const [{ id }] = (await operator.get('/tasks')).items;
  const task = await operator.get(`/tasks/${id}`);
  assert.deepEqual(
    [task.title, task.assigneeTeamId, task.stops.map(stop => stop.code)],
    ['Collect route North line', team.id, proposed],
  );

  await button(page, 'Back').click();
  await button(page, /North line/).waitFor();
});
