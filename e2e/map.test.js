import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../domain/time.js';
import { innerPoint } from '../domain/zoneShapes.js';
import { DESK, setUpJourneys } from './testing/journey.js';
import { button } from './testing/pages.js';

const journeys = setUpJourneys();
const RED = '#DC2626';
const AMBER = '#F59E0B';
const GREY = '#8A93A2';
const BLUE = '#0169B2';

const painted = (marker, fill) =>
  marker.locator(`path[fill="${fill}"]`).first().waitFor();
const minutesAgo = minutes =>
  new Date(Date.now() - minutes * MINUTE_MS).toISOString();

const tapAll = async (page, spots) => {
  const map = page.getByRole('group', { name: 'Map for drawing the zone' });
  for (const [x, y] of spots) await map.click({ position: { x, y } });
};

test('a zone drawn with four taps appears in the list and on the map', async () => {
  const { admin } = await journeys.newOrganisation();
  const page = await journeys.openApp({ as: admin, path: '/zones' });
  await page
    .getByText('No zones yet — draw your first zone')
    .filter({ visible: true })
    .waitFor();
  await button(page, 'Draw a zone').first().click();

  await tapAll(page, [
    [70, 140],
    [280, 140],
  ]);
  await button(page, 'Save').click();
  await page.getByText('A zone needs at least 3 points').waitFor();

  await tapAll(page, [
    [70, 380],
    [280, 380],
  ]);
  await page.getByText('The boundary must not cross itself').waitFor();
  await button(page, 'Undo').click();
  await button(page, 'Corner 3').click();
  await button(page, 'Remove').click();
  await tapAll(page, [
    [280, 380],
    [70, 380],
  ]);
  await page.getByRole('textbox', { name: 'Name' }).fill('Olaya');
  await button(page, 'Save').click();

  await button(page, 'More actions for Olaya').waitFor();
  const [zone] = (await admin.get('/zones')).items;
  assert.equal(zone.polygon.coordinates[0].length, 5);
  await button(page, 'Show on map').click();
  await button(page, 'Zone Olaya').waitFor();
  assert.equal(await page.locator('path.map-polygon:visible').count(), 1);
});

test('dragging a corner reshapes a zone and keeps its hole', async () => {
  const { operator, add } = await journeys.newOrganisation();
  const outline = [
    [46.6, 24.7],
    [46.7, 24.7],
    [46.7, 24.8],
    [46.6, 24.8],
    [46.6, 24.7],
  ];
  const hole = [
    [46.66, 24.76],
    [46.68, 24.76],
    [46.68, 24.78],
    [46.66, 24.76],
  ];
  const { id } = await add.zone({
    polygon: { type: 'Polygon', coordinates: [outline, hole] },
  });
  const page = await journeys.openApp({
    as: operator,
    path: `/zones/edit/${id}`,
  });
  const { x, y } = await button(page, 'Corner 1').boundingBox();
  await page.mouse.move(x + 22, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + 62, y + 22, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Undo').waitFor();
  await button(page, 'Save').click();
  await page.getByText('Saved').waitFor();

  const [saved, kept] = (await operator.get(`/zones/${id}`)).polygon
    .coordinates;
  assert.ok(saved[0][0] > 46.61 && saved[0][0] < 46.63, String(saved[0]));
  assert.deepEqual(saved.slice(1, 4), outline.slice(1, 4));
  assert.deepEqual(kept, hole);
});

test('a container that passes the threshold turns red, with one alert', async () => {
  const { operator, add } = await journeys.newOrganisation();
  const { id, sensorId } = await add.container({ code: 'C-1' });
  const read = (fillPct, minutes) =>
    operator.post('/sensor-readings', {
      sensorId,
      fillPct,
      at: minutesAgo(minutes),
    });
  await read(70, 3);
  const page = await journeys.openApp({ as: operator, path: '/map' });
  await painted(button(page, 'Container C-1, 70%'), AMBER);

  await read(85, 2);
  await painted(button(page, 'Container C-1, 85%'), RED);
  await read(90, 1);
  await button(page, 'Container C-1, 90%').click();
  const sheet = page.getByRole('region', { name: 'C-1' });
  await sheet.getByText('Full', { exact: true }).waitFor();
  assert.equal((await operator.get(`/alerts?refId=${id}`)).items.length, 1);

  await button(page, 'Mark damaged').click();
  await button(page, 'Container C-1, Damaged').waitFor();
});

test('markers stay on their places through pans and zooms, and a pan presses none', async () => {
  const { operator, add } = await journeys.newOrganisation();
  await add.container({ code: 'C-1' });
  await add.container({ code: 'C-2', lng: 46.654 });
  const page = await journeys.openApp({ as: operator, path: '/map' });
  const group = page.getByRole('button', { name: /^2 containers/ });
  const middleOf = async locator => {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  await group.waitFor();

  const [x, y] = await middleOf(group);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + 20, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Zoom out').click();
  await group.hover();
  // The zone is a square around the containers.
  const [across, down] = await middleOf(page.locator('path.map-polygon'));
  const [left, top] = await middleOf(group);
  assert.ok(Math.hypot(left - across, top - down) < 8);

  await group.press('Enter');
  await page.getByRole('button', { name: /^Container C-2/ }).click();
  await page.getByRole('region', { name: 'C-2' }).waitFor();
});

test("a vehicle keeps off a group's count", async () => {
  const { operator, add } = await journeys.newOrganisation();
  const { lat, lng } = await add.container();
  await add.container({ lng: lng + 0.0001 });
  const { trackerId } = await add.vehicle();
  await operator.post('/vehicle-positions', {
    trackerId,
    lat,
    lng,
    at: minutesAgo(1),
  });
  const page = await journeys.openApp({ as: operator, path: '/map' });
  const group = page.getByRole('button', { name: /^2 containers/ });
  const vehicle = page.getByRole('button', { name: /^Vehicle/ });
  await group.waitFor();
  await vehicle.waitFor();
  const [a, b] = [await group.boundingBox(), await vehicle.boundingBox()];
  assert.ok(Math.hypot(a.x - b.x, a.y - b.y) > 22);
});

test("from afar a zone's name keeps off vehicles, and their group says how many are stale", async () => {
  const { operator, add } = await journeys.newOrganisation();
  const zone = await add.zone();
  for (const minutes of [1, 11]) {
    const { trackerId } = await add.vehicle();
    await operator.post('/vehicle-positions', {
      trackerId,
      ...innerPoint(zone.polygon),
      at: minutesAgo(minutes),
    });
  }
  const page = await journeys.openApp({ as: operator, path: '/map' });
  const fleet = button(page, '2 vehicles, 1 stale');
  assert.match(await fleet.textContent(), /1 stale$/);
  const name = button(page, `Zone ${zone.name}`);
  const [a, b] = [await fleet.boundingBox(), await name.boundingBox()];
  assert.ok(Math.hypot(a.x - b.x, a.y - b.y) > 22);
});

test('a vehicle silent for 11 minutes is grey and stale', async () => {
  const { operator, add } = await journeys.newOrganisation();
  await add.zone();
  for (const [plate, lng, minutes] of [
    ['<i>&amp;', 46.62, 11],
    ['NEW 2', 46.68, 1],
  ]) {
    const { trackerId } = await add.vehicle({ plate });
    await operator.post('/vehicle-positions', {
      trackerId,
      lat: 24.73,
      lng,
      heading: 90,
      at: minutesAgo(minutes),
    });
  }
  const page = await journeys.openApp({ as: operator, path: '/map' });
  const silent = page.getByRole('button', { name: /^Vehicle <i>&amp;, stale/ });
  await painted(silent, GREY);
  assert.match(await silent.textContent(), /<i>&amp;stale/);
  await painted(page.getByRole('button', { name: /^Vehicle NEW 2/ }), BLUE);

  // With no news at all, time alone turns the other one stale.
  await page.clock.install();
  await page.reload();
  await painted(page.getByRole('button', { name: /^Vehicle NEW 2/ }), BLUE);
  await page.clock.fastForward(10 * MINUTE_MS);
  await painted(
    page.getByRole('button', { name: /^Vehicle NEW 2, stale/ }),
    GREY,
  );
});

test('a container found by its code gets a task for the nearest worker', async () => {
  const { operator, add } = await journeys.newOrganisation();
  const container = await add.container({ code: 'RY-0042' });
  await add.container({ code: 'RY-0043', lat: 24.71 });
  const workers = [];
  for (const [name, lat] of [
    ['Far Worker', 24.79],
    ['Near Worker', 24.751],
  ]) {
    const worker = await add.user('worker', { name });
    await worker.post('/shifts/start', {});
    await worker.post('/worker-positions', { lat, lng: 46.65 });
    workers.push(worker.user);
  }
  const page = await journeys.openApp({
    as: operator,
    path: '/map',
    viewport: DESK,
  });
  await button(page, 'Container RY-0043, No reading').waitFor();
  await button(page, 'Find a code, plate or name').click();
  await page.getByRole('searchbox').fill('ry ٠٠٤٢');
  await page
    .getByRole('dialog')
    .getByText('RY-0043')
    .waitFor({ state: 'detached' });
  await page.getByRole('dialog').getByText('RY-0042').click();
  await page.getByText('Nearest on shift, 111 m away: Near Worker').waitFor();
  await button(page, 'Create task here').click();
  await page.waitForURL(/tasks\/edit/);
  const params = new URL(page.url()).searchParams;
  assert.equal(params.get('containerId'), container.id);
  assert.equal(params.get('assigneeUserId'), workers[1].id);
});

test('a layer stays off after a restart, and a count that failed to load is a dash', async () => {
  const { operator, add } = await journeys.newOrganisation();
  await add.facility({ name: 'Park' });
  const page = await journeys.openApp({ as: operator });
  await page.route('**/containers?*', route => route.fulfill({ status: 500 }));
  await page.getByRole('tab', { name: 'Map' }).click();
  await button(page, 'Retry').first().waitFor();
  await page.getByRole('checkbox', { name: /— 80–100%/ }).waitFor();

  const facilities = checked =>
    page.getByRole('switch', { name: 'Facilities', checked });
  await button(page, 'Layers and legend').click();
  await facilities(true).click();
  await button(page, 'Facility Park').waitFor({ state: 'detached' });
  await page.reload();
  await button(page, 'Layers and legend').click();
  await facilities(false).waitFor();
});

test("distributing a zone's tasks shows each team's share", async () => {
  const { operator, add } = await journeys.newOrganisation();
  const teams = [
    await add.team({ name: 'Alpha' }),
    await add.team({ name: 'Beta' }),
  ];
  const zone = await add.zone({ teamIds: teams.map(team => team.id) });
  for (let made = 0; made < 3; made += 1) await add.task({ zoneId: zone.id });
  const page = await journeys.openApp({ as: operator, path: '/zones' });
  await button(page, 'Distribute tasks').click();
  await page.getByText('Tasks distributed: 3').waitFor();
  await page.getByText(/Alpha.?2.?Beta.?1/).waitFor();
  await button(page, 'Distribute tasks').click();
  await page.getByText('This zone has no unassigned tasks.').waitFor();
});
