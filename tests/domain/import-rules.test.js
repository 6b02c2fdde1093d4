import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';

// The search for circles reads each file from the disk, and these are made up.
const eslint = new ESLint({ overrideConfig: { rules: { 'import/no-cycle': 'off' } } });

async function complaints(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ message }) => message).join('\n');
}

test('a layer that reaches too far is told what to do instead', async () => {
  const fetches = "export { api } from '../data/http/api';";
  assert.match(await complaints('src/components/Card.js', fetches), /Components fetch nothing/);
  assert.equal(await complaints('src/screens/Card.js', fetches), '');
  const serverSide = "export { newId } from '../server/db/rows.js';";
  assert.match(await complaints('domain/rule.js', serverSide), /Rules are pure/);
});

test('what a phone lacks is kept out of the code that a phone runs', async () => {
  const dom = 'export const title = document.title;';
  assert.match(await complaints('src/device/page.js', dom), /Phones have no DOM/);
  assert.equal(await complaints('src/device/page.web.js', dom), '');
  assert.match(await complaints('domain/rule.js', "import 'node:fs';"), /Phones have no Node/);
  const plurals = 'export const rules = new Intl.PluralRules();';
  assert.match(await complaints('src/i18n/plurals.js', plurals), /Hermes lacks it/);
});
