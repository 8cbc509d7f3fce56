import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import axe from 'axe-core';
import { contractFixtures } from '../server/testing/contractFixtures.js';
import { CENTRE } from '../server/testing/fixtures.js';
import { setUpJourneys } from './testing/journey.js';
import { goTo } from './testing/pages.js';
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
  return { zone, team, contract, task, route, worker: worker.user };
};

const seriousFaults = page =>
  page.evaluate(async () => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
    });
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(
        ({ id, nodes }) =>
          `${id} ${nodes[0].html.replace(/ class=".*?"/g, '').slice(0, 200)}`,
      );
  });

// One pass, for time's sake: staff in English by day, the others in Arabic by night.
for (const [role, locale, colorScheme] of [
  ['admin', 'en', 'light'],
  ['worker', 'ar', 'dark'],
  ['guest', 'ar', 'dark'],
]) {
  test(`each screen of the ${role} opens, and axe finds no serious fault`, async () => {
    const t = textsIn(locale);
    const org = await journeys.newOrganisation();
    const records = org[role] && (await furnish(org));
    const page = await journeys.openApp({
      as: org[role],
      locale,
      colorScheme,
      viewport: SMALL_PHONE,
    });
    await page.evaluate(axe.source);
    const faults = [];
    for (const [name, address] of Object.entries(TOUR[role])) {
      const path = address.replace(/:(\w+)/, (_, kind) => records[kind].id);
      await goTo(page, path);
      await page.getByRole('heading').first().waitFor();
      await page
        .getByLabel(t('common.loading'))
        .filter({ visible: true })
        .first()
        .waitFor({ state: 'detached' });
      assert.equal(new URL(page.url()).pathname, `/app${path}`);
      assert.equal(
        await page.getByText(t('common.loadFailed')).count(),
        0,
        name,
      );
      faults.push(
        ...(await seriousFaults(page)).map(fault => `${name}: ${fault}`),
      );
    }
    assert.deepEqual(faults, []);
  });
}
