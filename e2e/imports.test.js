import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { SQUARE } from '../server/testing/fixtures.js';
import { setUpJourneys } from './testing/journey.js';

const journeys = setUpJourneys();

const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

const chooseFile = async (page, name, content) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
};

test('a new organisation imports its zones, then its containers', async () => {
  const { admin } = await journeys.newOrganisation();
  const page = await journeys.openApp({ as: admin, path: '/import' });

  await press(page, 'Import zones');
  const zone = {
    type: 'Feature',
    properties: { name: 'Olaya' },
    geometry: SQUARE,
  };
  await chooseFile(page, 'zones.geojson', JSON.stringify(zone));
  await press(page, 'Preview');
  await press(page, 'Import 1 zone');
  await press(page, 'Another file');

  await page.getByRole('tab', { name: 'Containers' }).click();
  await chooseFile(
    page,
    'old.csv',
    Buffer.from('\xc7\xe1\xd1\xe3\xd2,lat,lng\n1,2,3', 'latin1'),
  );
  await page.getByText('Save it as “CSV UTF-8”').waitFor();

  await chooseFile(
    page,
    'bins.csv',
    '\ufeffcode;north;lng\n00123;24,75;46,65\n00124;none;46,66\n00125;24,77;46,67',
  );
  await page.getByText('3 rows').waitFor();
  await press(page, 'Preview');
  await page.getByText('Choose latitude and longitude columns').waitFor();
  await press(page, /^Latitude/);
  await page.getByRole('radio', { name: 'north' }).click();
  await page.getByRole('radio', { name: 'Skip' }).click();
  await press(page, 'Preview');

  await page.getByText('Row 3').waitFor();
  await page.getByText('“none” is not a coordinate').waitFor();
  assert.deepEqual((await admin.get('/containers')).items, []);

  await press(page, 'Import 2 containers');
  await press(page, 'See containers');
  await page.getByText('00123').waitFor();
  const { items } = await admin.get('/containers');
  assert.deepEqual(
    items.map(({ code, lat, type, zoneName }) => [code, lat, type, zoneName]),
    [
      ['00123', 24.75, 'skip', 'Olaya'],
      ['00125', 24.77, 'skip', 'Olaya'],
    ],
  );
});

test('a file saved again after its preview is imported as previewed', async t => {
  const { admin, add } = await journeys.newOrganisation();
  await add.zone();
  const folder = await mkdtemp(join(tmpdir(), 'wasteops-import-'));
  t.after(() => rm(folder, { recursive: true }));
  const path = join(folder, 'bins.csv');
  await writeFile(path, 'code,type,lat,lng\nA-1,skip,24.75,46.65');
  const page = await journeys.openApp({ as: admin, path: '/import' });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles(path);
  await press(page, 'Preview');
  await page.getByText('First rows').waitFor();
  await press(page, 'Back');
  await writeFile(path, 'something else');
  await press(page, 'Preview');
  await press(page, 'Import 1 container');
  await page.getByText('Import finished').waitFor();
  const { items } = await admin.get('/containers');
  assert.deepEqual(
    items.map(({ code }) => code),
    ['A-1'],
  );
});
