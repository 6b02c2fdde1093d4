import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CREDITORS_OFFERED, creditorsOf, hasWords } from '../../domain/cases/creditors.js';
import { openOffice } from '../support/office.js';

async function officeWith(t, names) {
  const office = await openOffice();
  t.after(office.close);
  const cases = [];
  for (const creditorName of names) {
    office.clock.advance(1000);
    cases.push(await office.newCase({ creditorName }));
  }
  const offered = async (who, q = '') =>
    (await office.as(who).ok.get(`/cases/creditors?${new URLSearchParams({ q })}`)).items;
  return { office, cases, offered };
}

const SPELLINGS = ['Énergie Démo', 'Banque Exemple', 'ENERGIE DEMO', 'démo énergie', '100% Auto'];

test('each creditor is offered once, as its first case spells it, with or without signal', async (t) => {
  const { cases, offered } = await officeWith(t, SPELLINGS);
  const expected = {
    '': ['100% Auto', 'Banque Exemple', 'Énergie Démo'],
    'demo ener': ['Énergie Démo'],
    '%': ['100% Auto'],
    _: [],
  };
  for (const [q, names] of Object.entries(expected)) {
    assert.deepEqual(await offered('secretary', q), names);
    assert.deepEqual(creditorsOf(cases).filter(hasWords(q)).sort(), names);
  }
});

test('an agent is offered the creditors of her own cases, and no spelling from another', async (t) => {
  const { office, cases, offered } = await officeWith(t, SPELLINGS);
  await office.newTask({ caseId: cases[2].id });
  await office.newTask({ caseId: cases[3].id });
  await office.newTask({ caseId: cases[1].id, assignee: 'agent2' });
  assert.deepEqual(await offered('agent'), ['ENERGIE DEMO']);
  assert.deepEqual(await offered('agent', 'banque'), []);
  assert.deepEqual(await offered('other'), []);
  assert.equal((await office.as('admin').get('/cases/creditors')).status, 403);
});

test('a creditor beyond the first hundred is found by its name', async (t) => {
  const many = Array.from({ length: CREDITORS_OFFERED }, (_, n) => `Bailleur ${n}`);
  const { offered } = await officeWith(t, [...many, 'Zinc Témoin']);
  assert.deepEqual((await offered('secretary')).sort(), many.sort());
  assert.deepEqual(await offered('secretary', 'zinc'), ['Zinc Témoin']);
});
