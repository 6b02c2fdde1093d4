import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { pay } from '../support/payments.js';
import { FLAGS } from '../../domain/permissions.js';
import { assertAccessible, DESK, openApp, startOffice } from '../support/browser.js';

const ROUTES = 'src/navigation/routes';

// The route files import the screens, which Node cannot load, so they are read as text.
const paths = readdirSync(ROUTES).flatMap((file) =>
  [...readFileSync(`${ROUTES}/${file}`, 'utf8').matchAll(/\bpath: '(.*?)'/g)].map(
    ([, path]) => path,
  ),
);

const LONG_NAME = 'Jean-Baptiste de La Rochefoucauld-Montmorency d’Aubigné';

/** An office of very long names, someone who may see all of it, and an address for each path. */
async function officeWithEverything() {
  const office = await startOffice();
  await office.addPerson('owner', FLAGS);
  const colleague = office.people.agent2.id;
  const { ok: admin } = office.as('admin');
  const { roleId } = await admin.patch(`/users/${colleague}`, { fullName: LONG_NAME });
  const { id: caseId } = await office.newCase({
    reference: '2027/EXEC/00123-BIS-TRIBUNAL-X',
    court: 'Tribunal judiciaire de Saint-Germain-en-Laye, chambre de proximité',
    debtorName: 'عبد الرحمن بن محمد بن عبد الله الإدريسي الحسني العلوي',
    amountDue: '9999999999.99',
  });
  await office.newCase({ address: { text: 'Ferme du Bois', unverifiedReason: 'Not on the map.' } });
  const task = await office.newTask({ caseId, assignee: 'agent2', requiresLocation: true });
  const fee = { caseId, kind: 'fee', amount: '1234567.89', agentId: colleague };
  const date = task.updatedAt.slice(0, 10);
  await office.as('accountant').ok.post('/finance/lines', { ...fee, date });
  const payment = await pay(office.as('agent2'), task, { amount: '9999999999.99' });
  const request = await office.as('agent2').ok.post('/deletion-requests', {});

  const ids = {
    tasks: task.id,
    cases: caseId,
    'case-form': caseId,
    users: colleague,
    payments: payment.id,
    cash: colleague,
    roles: roleId,
    deletions: request.id,
  };
  function addressOf(path) {
    if (path === 'tasks/new') return `/${path}?caseId=${caseId}`;
    const filled = path.replace(/([\w-]+)\/:id\??/, (_, kind) => {
      assert.ok(ids[kind], `Give this test a record for ${path}.`);
      return `${kind}/${ids[kind]}`;
    });
    return `/${filled}`;
  }
  return { office, addressOf };
}

/** Runs in the page. Text may leave the window only inside something that scrolls sideways. */
function clippedTexts() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const holdsText = ({ childNodes }) => [...childNodes].some((node) => node instanceof Text);
  return [...document.querySelectorAll('#root *, [aria-modal] *')]
    .filter(holdsText)
    .filter((text) => !text.closest('[aria-hidden=true]') && !scrollsSideways(text))
    .filter((text) => text.getBoundingClientRect().right > window.innerWidth + 1)
    .map((text) => text.textContent);
}

const looks = {
  'on a small phone, in French and in the dark': {
    viewport: { width: 320, height: 640 },
    language: 'fr',
    colorScheme: 'dark',
  },
  'at a desk, in English and in the light': { viewport: DESK },
};

for (const [look, options] of Object.entries(looks)) {
  test(`every screen is accessible, translated and within the window ${look}`, async () => {
    assert.ok(paths.length >= 30, 'The route files could not be read.');
    const { office, addressOf } = await officeWithEverything();
    const page = await openApp(office, 'owner', options);
    const signedOut = await openApp(office, null, options);
    const problems = [];

    async function inspect(shown, path) {
      await shown.getByRole('heading').first().waitFor();
      await shown.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await assertAccessible(shown).catch(({ actual }) => problems.push([path, actual]));
      const text = await shown.locator('body').innerText();
      const isLost = path !== '*' && /Not found|Introuvable/.test(text);
      if (isLost || /\[missing|could not be|n’a pas pu|a échoué/.test(text))
        problems.push([path, text]);
      assert.match(text, /Private product|Produit privé/, path);
      const clipped = await shown.evaluate(clippedTexts);
      if (clipped.length > 0) problems.push([path, clipped]);
    }

    await inspect(signedOut, 'sign-in');
    for (const path of paths) {
      await page.goto(addressOf(path));
      await inspect(page, path);
    }
    assert.deepEqual(problems, []);
  });
}
