import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { after, afterEach, before } from 'node:test';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { openOffice } from './office.js';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

// Chromium logs every refused or unreachable call, and the app is meant to meet those.
const networkNoise = /^Failed to load resource|^WebSocket connection to/;

let browser;
const offices = [];
const loggedErrors = [];

before(async () => {
  assert.ok(existsSync('dist/web/index.html'), 'Build the web app first: npm run build:web');
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
  browser = await chromium.launch({ executablePath });
});

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  await Promise.all(offices.splice(0).map((office) => office.close()));
  assert.deepEqual(loggedErrors.splice(0), [], 'The page logged errors or warnings.');
});

after(() => browser?.close());

/** An office of ./office.js that serves the web build, and closes when the test ends. */
export async function startOffice(options) {
  const office = await openOffice(options);
  offices.push(office);
  return office;
}

async function signedInStorage(office, name, council) {
  const token = await office.signIn(name);
  const client = office.as(name, council);
  const session = { user: await client.ok.get('/me'), councilId: client.councilId };
  const localStorage = [
    { name: 'session-token', value: token },
    { name: 'session', value: JSON.stringify(session) },
  ];
  return { cookies: [], origins: [{ origin: office.url, localStorage }] };
}

/**
 * Opens the app in a browser of its own: signed in as one of `office.people`, or signed out when
 * there is no name. Other options are Playwright's for a context, such as `colorScheme`.
 * The test fails if the page logs an error or a warning.
 */
export async function openApp(office, name, { path = '/', council, language, ...options } = {}) {
  const context = await browser.newContext({
    baseURL: office.url,
    viewport: PHONE,
    locale: language === 'fr' ? 'fr-FR' : 'en-GB',
    storageState: name ? await signedInStorage(office, name, council) : undefined,
    ...options,
  });
  context.setDefaultTimeout(15_000);
  context.on('weberror', (thrown) => loggedErrors.push(thrown.error().stack));
  context.on('console', (message) => {
    const text = message.text();
    const complains = ['error', 'warning'].includes(message.type());
    if (complains && !networkNoise.test(text)) loggedErrors.push(text);
  });
  const page = await context.newPage();
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  return page;
}

/** Screens that lie under the current one stay in the page, so only what is visible counts. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const see = (page, text) => shown(page, text).first().waitFor();

/** A dialog's control comes before one of the same name behind it. */
export const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

/** Waits until this task or case is whole in the offline copy, which is fetched in the background. */
export const isCached = (page, resource, id) =>
  page.waitForFunction(
    (end) =>
      Object.entries(localStorage).some(
        ([key, row]) => key.endsWith(end) && !JSON.parse(row).shortened,
      ),
    `/${resource}/${id}`,
  );

/** Waits until the app's own files are kept for opening it offline. */
export const appIsKept = (page) =>
  page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    while (!(await caches.match('/'))) await new Promise((resolve) => setTimeout(resolve, 50));
  });

/** Saves screenshots/NAME.png, for people to look at. */
export const screenshot = (page, name) => page.screenshot({ path: `screenshots/${name}.png` });

/** Runs in the page. `waitForFunction` would take an async function's first answer, even false. */
async function untilStill() {
  const deadline = performance.now() + 15_000;
  for (let before; before !== document.body.innerHTML;) {
    if (performance.now() > deadline) throw new Error('The page never stopped changing.');
    before = document.body.innerHTML;
    await new Promise((resolve) => setTimeout(resolve, 100));
    // An animation moves only in a frame, which a busy machine can take longer to draw.
    await new Promise(requestAnimationFrame);
  }
}

/** Fails on any breach of WCAG 2.2 AA that axe-core can find in the page as it stands. */
export async function assertAccessible(page) {
  // Paper fades things in from JavaScript, and a half-faded text has no contrast.
  await page.evaluate(untilStill);
  await page.evaluate(axe.source);
  const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  // This experimental rule takes an avatar's initials for a label.
  const rules = { 'label-content-name-mismatch': { enabled: false } };
  const { violations } = await page.evaluate((options) => window.axe.run(options), {
    runOnly,
    rules,
  });
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
  assert.deepEqual(found, []);
}
