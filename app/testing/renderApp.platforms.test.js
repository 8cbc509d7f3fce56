import { fireEvent, screen } from '@testing-library/react-native';
import { network, newOrganisation } from '../../services/testing';
import { renderApp } from './renderApp';

test('a worker who has signed in is still signed in after a cold start offline', async () => {
  const { worker } = await newOrganisation();
  const app = await renderApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), worker.email);
  fireEvent.changeText(screen.getByLabelText('Password'), worker.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findAllByLabelText('Profile');
  await app.quit();

  network.goOffline();
  await renderApp({ path: '/profile' });
  expect(await screen.findByText(worker.user.name)).toBeOnTheScreen();
});
