import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DESK, PHONE, setUpJourneys } from './testing/journey.js';
import { button, catchNotifications, shown } from './testing/pages.js';
import { textsIn } from './testing/texts.js';

const journeys = setUpJourneys();
const RED = '#DC2626';

for (const [locale, viewport] of [
  ['en', DESK],
  ['ar', PHONE],
]) {
  test(`a full bin becomes an urgent task, and its supervisor watches it get done (${locale})`, async () => {
    const t = textsIn(locale);
    const { operator, worker, add } = await journeys.newOrganisation({
      locale,
    });
    const { sensorId } = await add.container({ code: 'C-1' });
    const [desk, phone] = await Promise.all([
      journeys.openApp({ as: operator, locale, viewport, path: '/map' }),
      journeys.openApp({ as: worker, locale }),
    ]);
    const rung = await catchNotifications(phone);
    const marker = state =>
      button(desk, t('map.marker.container', { code: 'C-1', state }));
    await marker(t('map.condition.unknown')).waitFor();
    let loads = 0;
    desk.on('load', () => (loads += 1));

    await operator.post('/sensor-readings', {
      sensorId,
      fillPct: 85,
      at: new Date().toISOString(),
    });
    await marker('85%').locator(`path[fill="${RED}"]`).first().waitFor();
    await marker('85%').click();
    await button(desk, t('map.createTask')).click();
    await desk
      .getByRole('radio', { name: t('messages.priority.urgent') })
      .click();
    await desk
      .getByRole('button', { name: `${t('tasks.filter.assigneeId')}:` })
      .click();
    await desk.getByRole('radio', { name: worker.user.name }).click();
    await button(desk, t('tasks.form.create')).click();

    const title = t('tasks.suggest.collection.container', { name: 'C-1' });
    const notification = await rung(
      t('messages.notification.task_urgent.title'),
    );
    assert.equal(await notification.evaluate(({ body }) => body), title);

    await desk.getByRole('tab', { name: t('common.screen.Tasks') }).click();
    const card = desk.getByTestId('task-card').filter({ hasText: title });
    await shown(card, t('messages.taskStatus.assigned'));
    await button(phone, t('myTasks.step.start')).click();
    await shown(card, t('messages.taskStatus.in_progress'));

    await card.click();
    await shown(desk, t('myTasks.action.in_progress'));
    await button(phone, t('myTasks.step.done')).click();
    await shown(desk, t('myTasks.action.done'));
    await button(desk, t('common.back')).click();
    await desk.getByRole('tab', { name: `${t('tasks.view.done')} 1` }).click();
    await shown(card, t('messages.taskStatus.done'));
    assert.equal(loads, 0);
  });
}
