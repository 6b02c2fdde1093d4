import { fireEvent } from '@testing-library/react-native';
import { fileOnPhone, files } from '../support/screens/files';
import { office, phone, press, renderApp, screen, within } from '../support/screens/app';

const HEADINGS = 'reference;court;creditor;debtor;address;amount due';
const row = (reference, amount = '80,00') =>
  `${reference};Tribunal de Nancy;Banque Exemple;Zoé Essai;8 rue Haute, Nancy;${amount}`;
const references = async () =>
  (await office.as('secretary').ok.get('/cases')).items.map(({ reference }) => reference).sort();

async function choose(lines, button = 'Choose a file') {
  files.next = [fileOnPhone('intake.csv', lines.join('\n'), 'text/csv')];
  await press(button);
}

test('a secretary sees each faulty row by line and cause, and saves the others on confirming', async () => {
  await renderApp('secretary', { path: '/import' });
  await choose([HEADINGS, row('A-001'), row('A-002', '-5'), row('a-001'), row('A-004')]);

  await screen.findByText('2 cases are ready to import');
  const [negative, repeated] = screen.getAllByTestId('import-row').map(within);
  expect(negative.getByText('Line 3')).toBeOnTheScreen();
  expect(negative.getByText('Amount due: An amount cannot be negative.')).toBeOnTheScreen();
  expect(repeated.getByText('Reference: Line 2 has the same reference.')).toBeOnTheScreen();
  expect(await references()).toEqual([]);

  await press('Import 2 cases');
  await screen.findByText('2 cases imported');
  expect(await references()).toEqual(['A-001', 'A-004']);
  expect(screen.queryByRole('button', { name: /Hand out/ })).toBeNull();
});

test('a column that is not recognised is matched by hand', async () => {
  await renderApp('secretary', { path: '/import' });
  await choose([HEADINGS.replace('debtor', 'Other side'), row('A-001')]);

  await screen.findByText('Still to choose: Debtor.');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await press(/Other side/);
  await press('Debtor', 'radio');
  await press('Import 1 case');
  expect(await screen.findByText('1 case imported')).toBeOnTheScreen();
});

test('an unreadable file is explained in French, with its line', async () => {
  await renderApp('secretary', { path: '/import', language: 'fr' });
  await choose([HEADINGS, row('A-001'), row('"A-002')], 'Choisir un fichier');
  expect(await screen.findByText(/guillemet de la ligne 3/)).toBeOnTheScreen();
});

test('a confirmation without signal keeps the preview, and a manager goes on to hand out', async () => {
  await renderApp('manager', { path: '/import' });
  await choose([HEADINGS, row('A-001'), row('A-002')]);
  await screen.findByText('2 cases are ready to import');

  phone.goOffline();
  await press('Import 2 cases');
  await screen.findByText(/Connection needed/);
  phone.goOnline();
  await press('Import 2 cases');
  await press('Hand out 2 cases');
  await press(new RegExp(office.people.agent.fullName), 'checkbox');
  await press('Create 2 tasks');
  await screen.findByText(/2 tasks created/);
  expect((await office.as('agent').ok.get('/tasks')).items).toHaveLength(2);
});

test('a sheet without court or creditor takes them once, and its spare column goes to the notes', async () => {
  await renderApp('secretary', { path: '/import' });
  await choose([
    'Réf;Nom;Prénom;Adresse;Solde;Remarque',
    'A-001;Essai;Zoé;8 rue Haute, Nancy;80;Chien',
  ]);

  await screen.findByText('Not in the file: Court, Creditor');
  fireEvent.changeText(screen.getByLabelText('Court'), 'Tribunal de Nancy');
  fireEvent.changeText(screen.getByLabelText('Creditor'), 'Habitat Exemple');
  await screen.findByText('1 case is ready to import');
  await press('Add it to the access notes');
  await screen.findByText('Remarque: Chien');
  await press('Import 1 case');
  await screen.findByText('1 case imported');
  const [{ id }] = (await office.as('secretary').ok.get('/cases')).items;
  expect(await office.as('secretary').ok.get(`/cases/${id}`)).toMatchObject({
    court: 'Tribunal de Nancy',
    creditorName: 'Habitat Exemple',
    debtorName: 'Essai Zoé',
    accessNotes: 'Remarque: Chien',
  });
});

test('the creditor for every row is offered in the spelling that it already has', async () => {
  await office.newCase({ creditorName: 'Énergie Démo' });
  await renderApp('secretary', { path: '/import' });
  await choose(['Réf;Nom;Adresse;Solde', 'A-001;Zoé Essai;8 rue Haute, Nancy;80']);
  fireEvent.changeText(await screen.findByLabelText('Creditor'), 'energie');
  await press('Énergie Démo');
  await press('Tribunal judiciaire de Nancy');
  await screen.findByText('1 case is ready to import');
  expect(screen.getByLabelText('Creditor')).toHaveDisplayValue('Énergie Démo');
});
