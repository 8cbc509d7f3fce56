import sharp from 'sharp';
import { HOUR_MS, MINUTE_MS } from '../domain/time.js';
import { errand } from './history.js';
import { BLOCK_REASONS, DONE_NOTE } from './names.js';
import { between, oneOf } from './random.js';

const BIN_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <path d="M0 0h800v600H0z" fill="#cfe6f5"/><path d="M0 170h800v290H0z" fill="#e6d5b8"/><path d="M0 460h800v140H0z" fill="#8d939b"/>
  <path d="M235 265h330l-28 225H263z" fill="#1f7a54"/><rect x="220" y="232" width="360" height="38" rx="14" fill="#155c3e"/>
  <circle cx="300" cy="500" r="22" fill="#222"/><circle cx="500" cy="500" r="22" fill="#222"/></svg>`;

const dueIn = ms =>
  new Date(
    Math.ceil((Date.now() + ms) / (15 * MINUTE_MS)) * 15 * MINUTE_MS,
  ).toISOString();

/** Work in hand, so that the demo is busy at whatever hour it starts. */
export const addPresentWork = async (demo, crews) => {
  const { admin, say, signInAs, clock } = demo;
  const supervisor = await signInAs(demo.operator);
  const send = (crew, fields, container) =>
    supervisor.post('/tasks', {
      ...errand(demo, crew, container),
      dueAt: dueIn(between(1, 4) * HOUR_MS),
      ...fields,
    });
  const photo = await sharp(Buffer.from(BIN_DRAWING)).jpeg().toBuffer();

  for (const crew of crews) {
    const driver = await signInAs(crew.members[1]);
    clock.set(Date.now() - 50 * MINUTE_MS);
    await driver.post('/shifts/start');
    const [finished, running] = [
      await send(crew, { assigneeUserId: crew.members[1].id }),
      await send(crew, { assigneeUserId: crew.members[1].id }),
    ];
    const move = (task, toStatus, note) =>
      driver.post(`/tasks/${task.id}/events`, {
        toStatus,
        note,
        lat: task.site.lat + 0.0001,
        lng: task.site.lng,
      });
    await move(finished, 'in_progress');
    clock.set(Date.now() - 25 * MINUTE_MS);
    await driver.post(`/tasks/${finished.id}/photos`, photo, {
      'content-type': 'image/jpeg',
    });
    await move(finished, 'done', say(DONE_NOTE));
    await move(running, 'in_progress');
    clock.release();
    if (crew.index % 3 === 1)
      await move(running, 'blocked', say(oneOf(BLOCK_REASONS)));
    await send(crew);
    await send(crew);
    await admin.patch(`/containers/${oneOf(crew.containers).id}`, {
      damaged: true,
    });
  }

  const [crew] = crews;
  const forDemoWorker = { assigneeUserId: crew.members[0].id };
  for (const stop of crew.trucks[0].stops.slice(0, 3))
    await send(crew, forDemoWorker, stop);
  await send(crew, {
    ...forDemoWorker,
    priority: 'urgent',
    dueAt: dueIn(40 * MINUTE_MS),
  });
  await send(crew, { ...forDemoWorker, dueAt: dueIn(30 * HOUR_MS) });
};
