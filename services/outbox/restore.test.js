import { saveCacheNow } from '../cache/savedCache';
import { readTokens, saveTokens } from '../device/keychain';
import { startShift } from '../shift';
import {
  backUpServer,
  eventually,
  network,
  newOrganisation,
  phone,
} from '../testing';
import { moveTask, sendDraft } from '.';
import { eventsOf, kill, launchWorker } from './testing/workerPhone';

const NAMES = ['kept', 'begun', 'finished', 'blocked', 'renamed', 'pictured'];

const statusesOf = tasks =>
  Object.fromEntries(tasks.map(({ title, status }) => [title, status]));

// Restoring is slow, so two phones share one backup.
test('a phone recovers by itself from a restore, whether it is running or closed', async () => {
  const org = await newOrganisation();
  const colleague = await org.add.user('worker');
  const workers = [org.worker, colleague];
  const assign = (worker, title) =>
    org.add.task({ title, assigneeUserId: worker.user.id });
  const phones = [];
  for (const worker of workers) {
    const tasks = {};
    for (const name of NAMES) tasks[name] = await assign(worker, name);
    const app = await launchWorker({ as: worker });
    await app.move(tasks.kept, 'in_progress');
    await app.drained();
    await app.quit();
    const { storage, keychain, files } = phone;
    phones.push({ worker, tasks, disk: { storage, keychain, files } });
    phone.reset();
  }
  const restoredUrl = await (await backUpServer())();

  for (const { worker, tasks, disk } of phones) {
    network.reset();
    Object.assign(phone, disk);
    await saveTokens({ ...(await readTokens()), accessToken: 'expired' });
    let app = await launchWorker();

    // What the restored server has never heard of.
    const stray = await assign(worker, 'stray');
    await org.operator.patch(`/tasks/${tasks.renamed.id}`, { title: 'wrong' });
    await eventually(() => {
      expect(app.shown(stray)).toBeDefined();
      expect(app.shown(tasks.renamed).title).toBe('wrong');
    });
    await app.dispatch(startShift());
    await app.move(tasks.begun, 'in_progress');
    await app.move(tasks.finished, 'in_progress', 'done');
    await app.move(tasks.blocked, 'in_progress');
    await app.dispatch(
      moveTask(app.shown(tasks.blocked), 'blocked', 'No access'),
    );
    await app.move(tasks.blocked, 'in_progress');
    await app.attach(tasks.pictured);
    await app.dispatch(sendDraft(app.shown(tasks.pictured)));
    await app.drained();
    await eventually(() => expect(app.shown(tasks.blocked).version).toBe(4));

    network.goOffline();
    await app.move(tasks.kept, 'done');
    await app.move(tasks.begun, 'done');
    await app.dispatch(
      moveTask(app.shown(tasks.blocked), 'blocked', 'Still locked'),
    );
    await app.move(stray, 'in_progress');
    network.reroute(restoredUrl);
    if (worker === colleague) {
      await app.dispatch(saveCacheNow());
      await kill(app);
      app = await launchWorker();
    }
    network.goOnline();

    const expected = {
      kept: 'done',
      begun: 'done',
      finished: 'done',
      blocked: 'blocked',
      renamed: 'assigned',
      pictured: 'assigned',
    };
    await eventually(async () => {
      expect(statusesOf((await worker.get('/my-tasks')).items)).toEqual(
        expected,
      );
      expect(statusesOf(app.tasks())).toEqual(expected);
      expect(
        app
          .actions()
          .filter(({ state }) => state !== 'sent')
          .map(({ title, error }) => [title, error?.code]),
      ).toEqual([
        ['pictured', 'photo_missing'],
        ['stray', 'not_found'],
      ]);
    });
    for (const name of ['kept', 'begun', 'finished']) {
      const events = await eventsOf(worker, tasks[name]);
      expect(events.map(({ toStatus }) => toStatus)).toEqual([
        'assigned',
        'in_progress',
        'done',
      ]);
    }
    expect((await worker.get('/shifts/current')).shift).not.toBeNull();

    const fresh = await assign(worker, 'fresh');
    await eventually(() => expect(app.shown(fresh)).toBeDefined());
    await app.quit();
    phone.reset();
  }
});
