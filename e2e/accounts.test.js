import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createSetupLink } from '../server/accounts/organisations.js';
import { startMailServer } from '../server/testing/mailServer.js';
import { setUpJourneys, signInOnPage } from './testing/journey.js';

const smtp = await startMailServer();
after(smtp.close);
const journeys = setUpJourneys({ env: { SMTP_URL: smtp.url } });
const PASSWORD = 'a long enough password';

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
const pathOf = link => link.split('/app')[1];

const trySignIn = async (page, email, password) => {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
};

test('an organisation is set up, and its invited worker signs in until disabled', async () => {
  const setupLink = await createSetupLink(journeys.server.services);
  const admin = await journeys.openApp({ path: pathOf(setupLink) });
  await button(admin, 'Create organisation').click();
  await admin.getByText('Required').nth(3).waitFor();
  await field(admin, 'Organisation name').fill('Example Cleaning');
  assert.equal(await admin.getByText('Required').count(), 3);
  await field(admin, 'Your name').fill('Amal Example');
  await admin.getByRole('textbox', { name: 'E-mail' }).fill('amal@example.com');
  await field(admin, 'Password').fill(PASSWORD);
  await button(admin, 'Create organisation').click();

  await admin.getByRole('tab', { name: 'More' }).click();
  await button(admin, /^Admin$/).click();
  await button(admin, /^Users/).click();
  await button(admin, 'Invite user').click();
  await field(admin, 'Name').fill('Badr Example');
  await field(admin, 'E-mail').fill('badr@example.com');
  await button(admin, 'Save').click();
  await admin.getByText('On its way to badr@example.com').waitFor();
  const invitation = await admin.getByText('/app/password#').textContent();
  await button(admin, 'Close').click();
  await button(admin, /Badr Example.*Invited/).waitFor();

  const worker = await journeys.openApp({ path: pathOf(invitation) });
  await field(worker, 'New password').fill('short');
  await button(worker, 'Save password').click();
  await worker.getByText('Enter at least 8 characters').waitFor();
  await field(worker, 'New password').fill(PASSWORD);
  await button(worker, 'Save password').click();

  await worker.getByRole('tab', { name: 'Profile' }).click();
  assert.equal(await worker.getByRole('tab', { name: 'More' }).count(), 0);
  await button(worker, 'Sign out').click();
  await trySignIn(worker, 'badr@example.com', 'a wrong password');
  await worker.getByText('Incorrect e-mail or password').waitFor();

  await button(admin, /Badr Example/).click();
  await admin.getByRole('switch', { name: 'Account enabled' }).click();
  await button(admin, 'Save').click();
  await button(admin, /Badr Example.*Disabled/).waitFor();
  await trySignIn(worker, 'badr@example.com', PASSWORD);
  await worker.getByText('Account disabled').waitFor();

  await worker.goto(invitation);
  await field(worker, 'New password').fill(PASSWORD);
  await button(worker, 'Save password').click();
  await worker.getByText('This link has expired or was already used').waitFor();
});

test('an invitation that the mail server refuses names the address', async () => {
  const { admin } = await journeys.newOrganisation();
  const page = await journeys.openApp({ as: admin, path: '/users/edit' });
  await field(page, 'Name').fill('Dana Example');
  await field(page, 'E-mail').fill('refused@example.com');
  await button(page, 'Save').click();
  await page
    .getByText('did not take the message to refused@example.com')
    .waitFor();
  await button(page, 'Copy link').waitFor();
});

test('a forgotten password is reset through the mailed link', async () => {
  const { operator } = await journeys.newOrganisation();
  const page = await journeys.openApp();
  await button(page, 'Forgot password?').click();
  await field(page, 'E-mail').fill(operator.email);
  const mail = await smtp.mailFrom(() => button(page, 'Send link').click());
  await page.getByText('a link is on its way').waitFor();

  await page.goto(mail.match(/http\S+#[\w-]+/)[0]);
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await page.getByRole('tab', { name: 'More' }).waitFor();
  const old = await journeys.server.anonymous.request('POST', '/auth/login', {
    email: operator.email,
    password: operator.password,
  });
  assert.equal(old.status, 401);
});

test('the profile mirrors at once, keeps quick changes and changes the password', async () => {
  const { operator } = await journeys.newOrganisation();
  const page = await journeys.openApp({ as: operator, path: '/profile' });
  await page.getByRole('switch', { name: 'Task overdue' }).click();
  const saved = page.waitForResponse(response =>
    response.request().postData()?.includes('task_blocked'),
  );
  await page.getByRole('switch', { name: 'Task blocked' }).click();
  await saved;
  assert.deepEqual((await operator.get('/me')).mutedKinds, [
    'task_overdue',
    'task_blocked',
  ]);

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save').click();
  await page.getByText('This is not your current password').waitFor();
  await field(page, 'Current password').fill(operator.password);
  await button(page, 'Save').click();
  await page.getByText('Password changed').waitFor();

  await page.getByRole('radio', { name: 'العربية' }).click();
  const back = await button(page, 'رجوع').boundingBox();
  assert.ok(back.x > page.viewportSize().width / 2);

  await button(page, 'تسجيل الخروج').click();
  await signInOnPage(page, { email: operator.email, password: PASSWORD });
  await page.getByRole('tab', { name: 'المزيد' }).waitFor();
});
