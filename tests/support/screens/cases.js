import { type } from './app';

/** Fills in a new case's form, up to its address. */
export async function typeCaseFields() {
  await type('Reference', '2027/0042');
  await type('Court', 'Tribunal de Val-Exemple');
  await type('Creditor', 'Banque Exemple');
  await type('Debtor', 'Nora Petit');
  await type('Amount due', '1 250,5');
}
