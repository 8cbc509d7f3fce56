import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { contractFixtures } from '../server/testing/contractFixtures.js';
import { CENTRE } from '../server/testing/fixtures.js';
import { accessCheckFor } from './testing/access.js';
import { setUpJourneys } from './testing/journey.js';
import { button, goTo } from './testing/pages.js';
import { textsIn } from './testing/texts.js';

const journeys = setUpJourneys();
const TOUR = JSON.parse(
  readFileSync(new URL('testing/tour.json', import.meta.url)),
);
const SMALL_PHONE = { width: 360, height: 740 };

/** One record of each kind, by the names that the tour's addresses use. */
const furnish = async org => {
  const { admin, add, worker } = org;
  const make = contractFixtures(org);
  const zone = await add.zone();
  const zoneId = zone.id;
  const [team, vehicle, contract, ...containers] = await Promise.all([
    add.team({ zoneIds: [zoneId] }),
    add.vehicle(),
    make.contract({ zoneIds: [zoneId] }),
    add.container({ zoneId }),
    add.container({ zoneId, lat: 24.77 }),
  ]);
  const [task, route] = await Promise.all([
    add.task({
      zoneId,
      contractId: contract.id,
      assigneeUserId: worker.user.id,
    }),
    admin.post('/routes', {
      zoneId,
      name: 'Morning round',
      vehicleId: vehicle.id,
      depotLat: CENTRE.lat,
      depotLng: CENTRE.lng,
      stops: containers.map(({ id }, index) => ({
        containerId: id,
        order: index + 1,
      })),
    }),
    add.facility({ zoneId }),
    make.line(contract),
    admin.post('/sensor-readings', {
      sensorId: containers[0].sensorId,
      fillPct: 90,
      at: new Date().toISOString(),
    }),
  ]);
  return {
    container: containers[0],
    vehicle,
    zone,
    team,
    contract,
    task,
    route,
    worker: worker.user,
  };
};

// The main sheets, each by the text of the button that opens it.
const SHEETS = {
  admin: {
    Map: ['map.layers', 'map.inView', 'map.filter.fill'],
    Tasks: ['tasks.filter.due', 'tasks.filter.zoneId', 'tasks.handover.title'],
    TaskDetail: ['tasks.actions.reassign', 'tasks.actions.cancel'],
    ContractDetail: ['common.more'],
    Workforce: ['workforce.definitions'],
    Reports: ['common.range.custom'],
  },
  worker: {
    TaskDetail: ['myTasks.step.blocked'],
    Profile: ['profile.changePassword'],
  },
};
// The map's panels, which open by address.
const PANELS = ['container', 'vehicle', 'route', 'zone'];

// One pass, for time's sake: staff in English by day, the others in Arabic by night.
for (const [role, locale, colorScheme] of [
  ['admin', 'en', 'light'],
  ['worker', 'ar', 'dark'],
  ['guest', 'ar', 'dark'],
]) {
  test(`each screen, tab and main sheet of the ${role} opens, with no serious fault or small target`, async () => {
    const t = textsIn(locale);
    const org = await journeys.newOrganisation();
    const records = org[role] && (await furnish(org));
    const page = await journeys.openApp({
      as: org[role],
      locale,
      colorScheme,
      viewport: SMALL_PHONE,
    });
    const findFaults = await accessCheckFor(page);
    const faults = [];
    const check = async where => {
      await page.getByRole('heading').first().waitFor();
      await page
        .getByLabel(t('common.loading'))
        .filter({ visible: true })
        .first()
        .waitFor({ state: 'detached' });
      assert.equal(
        await page.getByText(t('common.loadFailed')).count(),
        0,
        where,
      );
      faults.push(...(await findFaults()).map(fault => `${where}: ${fault}`));
    };

    for (const [name, address] of Object.entries(TOUR[role])) {
      const path = address.replace(/:(\w+)/, (_, kind) => records[kind].id);
      await goTo(page, path);
      await check(name);
      assert.equal(new URL(page.url()).pathname, `/app${path}`);

      for (const key of SHEETS[role]?.[name] ?? []) {
        await button(page, t(key)).click();
        await page.getByRole('dialog').waitFor();
        await check(`${name}, ${key}`);
        await page.keyboard.press('Escape');
        await page.getByRole('dialog').waitFor({ state: 'detached' });
      }

      const tabs = page.getByTestId('screen-tabs').getByRole('tab');
      for (const tab of (await tabs.all()).slice(1)) {
        await tab.click();
        await check(`${name}, ${await tab.textContent()}`);
      }
    }

    for (const kind of role === 'admin' ? PANELS : []) {
      await goTo(page, `/map?${kind}Id=${records[kind].id}`);
      const { code, plate, name } = records[kind];
      await page.getByRole('region', { name: code ?? plate ?? name }).waitFor();
      await check(`Map, ${kind}`);
    }
    assert.deepEqual(faults, []);
  });
}
