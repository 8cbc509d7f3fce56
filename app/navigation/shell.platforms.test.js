import { fireEvent, screen } from '@testing-library/react-native';
import { eventually, newOrganisation, serverUrl } from '../../services/testing';
import { renderApp } from '../testing/renderApp';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

let org;
beforeAll(async () => {
  org = await newOrganisation();
});

test('a worker signs in, gets only their own tabs, and switches to Arabic', async () => {
  await renderApp();
  await type('E-mail', org.worker.email);
  await type('Password', org.worker.password);
  await press('Sign in');

  await press('Profile', 'tab');
  expect(screen.queryByRole('tab', { name: 'More' })).toBeNull();
  await press('العربية', 'radio');
  await screen.findByRole('tab', { name: 'الملف الشخصي' });
  await eventually(async () =>
    expect((await org.worker.get('/me')).locale).toBe('ar'),
  );
});

test('a wrong server address is refused beside its field', async () => {
  await renderApp();
  await press(/Server address/);
  fireEvent.changeText(
    await screen.findByDisplayValue(serverUrl),
    'not an address',
  );
  await press('Connect');
  await screen.findByText('Some details need correcting');
  expect(screen.getByDisplayValue('not an address')).toBeOnTheScreen();
});

test('an admin adds a vehicle and picks its driver', async () => {
  await renderApp({ as: org.admin, path: '/vehicles' });
  await screen.findByText('No vehicles yet — add your first vehicle');
  await press('Add vehicle');
  await type('Plate', 'RUH 4410');
  await type('Capacity', '٨٠٠٠');
  await press(/^Driver/);
  await press(new RegExp(org.worker.user.name), 'radio');
  await press('Save');

  await screen.findByText('No signal yet');
  expect((await org.admin.get('/vehicles')).items).toMatchObject([
    { plate: 'RUH 4410', capacityKg: 8000, driverId: org.worker.user.id },
  ]);
});
