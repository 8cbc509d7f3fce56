export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

const TIMEOUT_MS = 30_000;
// The browser logs every refusal and dropped request, and journeys cause both.
const NETWORK_NOISE = /^Failed to load resource/;

/** Fills in the sign-in screen, in either language, and waits until it has gone. */
export const signInOnPage = async (page, { email, password }) => {
  const passwordField = page.locator('input[type=password]');
  await passwordField.fill(password);
  await page.locator('input').first().fill(email);
  await passwordField.press('Enter');
  await passwordField.waitFor({ state: 'detached' });
};

/**
 * Opens the app at `url` in a browser profile of its own, signed in as `as`
 * (`{email, password}`) and at `path`. Faults in the page go to `onError`.
 * Other options are Playwright's, such as `colorScheme` and `permissions`.
 */
export const openPage = async (
  browser,
  url,
  { as, locale = 'en', path = '/', viewport = PHONE, onError, ...options },
) => {
  const context = await browser.newContext({
    locale,
    viewport,
    reducedMotion: 'reduce',
    // Far from any organisation's zone, so a date read from the device shows up.
    timezoneId: 'America/Los_Angeles',
    ...options,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  context.on('weberror', fault => onError(fault.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
      onError(message.text());
    }
  });
  const page = await context.newPage();
  await page.goto(`${url}/app${path}`);
  if (as) await signInOnPage(page, as);
  return page;
};

/**
 * Headless Chromium has no notification centre, so this stands in for one.
 * It gives `title => Promise` of a handle on the notification with that title.
 */
export const catchNotifications = async page => {
  await page.evaluate(() => {
    window.rung = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.rung.push(Object.assign(this, { title, body, close: () => {} }));
      }
    };
  });
  return title =>
    page.waitForFunction(
      wanted => window.rung.find(each => each.title === wanted),
      title,
    );
};

/** Opens an address of the app with no page load, as the browser's Forward does. */
export const goTo = (page, path) =>
  page.evaluate(address => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Waits until this exact text is in view, on a page or within a locator. */
export const shown = (within, text) =>
  within
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor();
