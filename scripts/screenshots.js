// Makes the README's pictures from the demo, in both languages.
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { signIn } from '../server/apiClient.js';
import { DEMO_EMAILS, startDemo } from '../demo/startDemo.js';
import { launchChromium } from '../e2e/testing/chromium.js';
import { openPage, PHONE } from '../e2e/testing/pages.js';
import { readConfig } from '../server/config.js';

const FOLDER = 'docs/images';
const GAP = 24;
// The feed never lets the network fall idle, so there is nothing else to wait for.
const SETTLE_MS = 4000;

const photograph = async (browser, { url, password }, locale, [role, path]) => {
  const as = { email: DEMO_EMAILS[role], password };
  const page = await openPage(browser, url, {
    as,
    locale,
    path,
    onError: console.error,
    permissions: ['geolocation', 'notifications'],
    geolocation: { latitude: 24.795, longitude: 46.64 },
  });
  await page.waitForTimeout(SETTLE_MS);
  const picture = await page.screenshot();
  await page.context().close();
  return picture;
};

const joinInRow = (pictures, file) =>
  sharp({
    create: {
      width: pictures.length * (PHONE.width + GAP) + GAP,
      height: PHONE.height + 2 * GAP,
      channels: 3,
      background: '#D9DEE8',
    },
  })
    .composite(
      pictures.map((input, index) => ({
        input,
        top: GAP,
        left: GAP + index * (PHONE.width + GAP),
      })),
    )
    .png({ palette: true })
    .toFile(file);

await mkdir(FOLDER, { recursive: true });
const browser = await launchChromium();
for (const locale of ['en', 'ar']) {
  const demo = await startDemo(readConfig({ PORT: '0' }), locale);
  try {
    const operator = await signIn(
      demo.url,
      DEMO_EMAILS.operator,
      demo.password,
    );
    const [contract] = (await operator.get('/contracts?q=1041')).items;
    const screens = [
      ['operator', '/'],
      ['operator', '/map'],
      ['worker', '/my-tasks'],
      ['operator', `/contracts/${contract.id}`],
      ['operator', '/workforce'],
    ];
    const pictures = [];
    for (const screen of screens)
      pictures.push(await photograph(browser, demo, locale, screen));
    await joinInRow(
      locale === 'ar' ? pictures.toReversed() : pictures,
      `${FOLDER}/screens-${locale}.png`,
    );
  } finally {
    await demo.close();
  }
}
await browser.close();
