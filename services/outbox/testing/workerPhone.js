import { selectMyTasks } from '../../api/myTasks';
import { eventually, launchServices, phone } from '../../testing';
import { attachPhotos, isWaiting, moveTask } from '..';
import {
  selectActions,
  selectEntriesByTask,
  selectOutbox,
} from '../outboxSlice';
import { layOver } from '../overlay';

export const PHOTO = {
  name: 'bin.png',
  content: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
};

/** Ends the app as the system would: nothing that `quit` saves on its way out is kept. */
export const kill = async ({ quit }) => {
  const disk = { storage: new Map(phone.storage), files: new Map(phone.files) };
  await quit();
  Object.assign(phone, disk);
};

export const eventsOf = async (client, task) =>
  (await client.get(`/tasks/${task.id}/events`)).items;

/** A route of new containers, for a task with stops. */
export const addRoute = async ({ add, operator }, codes) => {
  const containers = await Promise.all(
    codes.map(code => add.container({ code })),
  );
  return operator.post('/routes', {
    name: 'Morning round',
    zoneId: containers[0].zoneId,
    vehicleId: (await add.vehicle()).id,
    depotLat: containers[0].lat,
    depotLng: containers[0].lng,
    stops: containers.map(({ id }, index) => ({
      containerId: id,
      order: index + 1,
    })),
  });
};

/** The services of a worker's phone. With `as` it signs in, and waits for the day's tasks. */
export const launchWorker = async options => {
  const app = await launchServices(options);
  const state = app.store.getState;
  await eventually(() => {
    expect(selectOutbox(state()).loaded).toBe(true);
    if (options?.as) expect(selectMyTasks(state())).toBeDefined();
  });

  const tasks = () =>
    (selectMyTasks(state()) ?? []).map(task =>
      layOver(task, selectEntriesByTask(state())[task.id]),
    );
  const shown = ({ id }) => tasks().find(task => task.id === id);
  const actions = () => selectActions(state());
  return {
    ...app,
    tasks,
    shown,
    actions,
    states: () => actions().map(entry => entry.state),
    move: async (task, ...statuses) => {
      for (const status of statuses)
        await app.dispatch(moveTask(shown(task), status));
    },
    attach: (task, photo = PHOTO) => {
      phone.photos = [photo];
      return app.dispatch(attachPhotos(task.id, 'camera'));
    },
    drained: () =>
      eventually(() => expect(actions().filter(isWaiting)).toEqual([])),
  };
};
