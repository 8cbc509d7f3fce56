import { fireEvent, screen } from '@testing-library/react-native';
import { CENTRE } from '../../server/testing/fixtures';
import {
  eventually,
  faults,
  network,
  newOrganisation,
} from '../../services/testing';
import renderApp from '../testing/renderApp';

let org;
beforeEach(async () => {
  org = await newOrganisation();
});

const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));
const retitle = async title =>
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
const storedTasks = async () =>
  (await org.operator.get('/tasks?sort=dueAt')).items;
const expectStored = tasks =>
  eventually(async () => expect(await storedTasks()).toMatchObject(tasks));
const openAt = path => renderApp({ as: org.operator, path });

test('a full container fills in the form, and a retry after a lost reply makes one task', async () => {
  const container = await org.add.container({ code: 'C-0104' });
  await org.operator.post('/sensor-readings', {
    sensorId: container.sensorId,
    fillPct: 95,
    at: new Date().toISOString(),
  });
  await openAt(`/tasks/edit?containerId=${container.id}`);
  await screen.findByDisplayValue('Empty container C-0104');
  await press('button', 'Assignee: Choose');
  await press('radio', new RegExp(org.worker.user.name));

  network.intercept(/^POST \/tasks$/, faults.loseReply);
  await press('button', 'Create task');
  await screen.findByText(/cannot be reached/);
  await retitle('Empty it before noon');
  const retry = screen.queryAllByRole('button', { name: 'Retry' })[0];
  if (retry) fireEvent.press(retry);
  await eventually(() =>
    expect(screen.getByRole('button', { name: 'Create task' })).toBeEnabled(),
  );
  await press('button', 'Create task');
  await expectStored([
    {
      title: 'Empty it before noon',
      priority: 'high',
      status: 'assigned',
      zoneId: container.zoneId,
      containerId: container.id,
    },
  ]);
  expect(network.count(/^POST \/tasks$/)).toBe(2);
});

test('a point on the map finds its zone, and a typed title stays', async () => {
  const zone = await org.add.zone();
  await openAt(`/tasks/edit?lat=${CENTRE.lat}&lng=${CENTRE.lng}`);
  await retitle('Fly-tipping');
  await press('radio', 'Cleaning');
  await press('button', 'Create task');
  await expectStored([
    {
      title: 'Fly-tipping',
      serviceType: 'cleaning',
      zoneId: zone.id,
      ...CENTRE,
    },
  ]);
});

test('an edit keeps what someone else changed while the form was open', async () => {
  const task = await org.add.task({ assigneeUserId: org.worker.user.id });
  const team = await org.add.team();
  await openAt(`/tasks/edit/${task.id}`);
  await retitle('A better title');
  await org.admin.patch(`/tasks/${task.id}`, {
    assigneeTeamId: team.id,
    priority: 'urgent',
  });
  await press('button', 'Save');
  await expectStored([
    { title: 'A better title', assigneeTeamId: team.id, priority: 'urgent' },
  ]);
});

test('a redo is a new task, linked to the first and for the same team', async () => {
  const team = await org.add.team();
  const first = await org.add.task({
    title: 'Wash the bins',
    assigneeTeamId: team.id,
    dueAt: '2024-01-01T00:00:00Z',
  });
  await org.operator.delete(`/tasks/${first.id}`);
  await openAt(`/tasks/edit?redoOfId=${first.id}`);
  await press('button', 'Create task');
  await expectStored([
    { id: first.id, status: 'cancelled' },
    {
      title: 'Redo: Wash the bins',
      redoOfId: first.id,
      assigneeTeamId: team.id,
      overdue: false,
    },
  ]);
});

test('a long press selects, and the tabs follow the assignment', async () => {
  await org.add.task({ title: 'Sweep the yard' });
  await openAt('/tasks');
  fireEvent(await screen.findByText('Sweep the yard'), 'longPress');
  await screen.findByText('1 selected');
  await press('button', 'Assign');
  await press('radio', new RegExp(org.worker.user.name));
  await eventually(() =>
    expect(screen.getByRole('tab', { name: 'Assigned' })).toHaveTextContent(
      /1$/,
    ),
  );
  await expectStored([{ assigneeUserId: org.worker.user.id }]);
});

test('a worker opens the list behind a figure in Arabic, and can only read their own', async () => {
  const assigneeUserId = org.worker.user.id;
  await Promise.all(
    [
      { title: 'كنس الساحة', assigneeUserId },
      { assigneeUserId },
      { title: 'Not theirs' },
    ].map(org.add.task),
  );
  await renderApp({
    as: org.worker,
    locale: 'ar',
    path: '/tasks/list?status=open&title=Open',
  });
  await screen.findByText('مهمتان');
  await screen.findByText('كنس الساحة');
  expect(screen.queryByText('Not theirs')).toBeNull();
  expect(screen.queryByLabelText('تحديد مهام')).toBeNull();
});
