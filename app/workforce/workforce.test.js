import { fireEvent, screen } from '@testing-library/react-native';
import { newOrganisation } from '../../services/testing';
import renderApp from '../testing/renderApp';

test('a worker sees their own week in Profile, and how a figure is made', async () => {
  const { worker, add } = await newOrganisation();
  const task = await add.task({ assigneeUserId: worker.user.id });
  await worker.post('/shifts/start');
  for (const toStatus of ['in_progress', 'done'])
    await worker.post(`/tasks/${task.id}/events`, { toStatus });
  await renderApp({ as: worker, path: '/profile' });

  fireEvent.press(await screen.findByLabelText('On time: 100%, Under 5 tasks'));
  await screen.findByText(/Tasks done by their due time/);
  expect(screen.getByText(/too few to judge by/)).toBeTruthy();
});

test('a worker with nothing done is listed with zeros and dashes', async () => {
  const { operator, worker } = await newOrganisation();
  await renderApp({ as: operator, path: '/workforce' });
  const row = await screen.findByRole('button', {
    name: new RegExp(worker.user.name),
  });
  expect(row).toHaveTextContent(/0—0—0 h$/);
});
