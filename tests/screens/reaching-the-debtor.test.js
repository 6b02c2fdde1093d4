import { Linking } from 'react-native';
import { office, press, renderApp, screen, type } from '../support/screens/app';

test('a phone number and access notes are typed, shown, called and cleared', async () => {
  const { id } = await office.newCase();
  await renderApp('secretary', { path: `/case-form/${id}` });
  await type('Phone', '0639');
  await type('Access notes', 'Bât B, code 47A12');
  await press('Save');
  await screen.findByText(/Enter one whole phone number/);
  await type('Phone', '0639980001');
  await press('Save');

  await screen.findByText('History');
  expect(screen.getByText('Bât B, code 47A12')).toBeOnTheScreen();
  Linking.openURL.mockResolvedValue(true);
  await press(/^Call .?06 39 98 00 01/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0639980001');

  await press('Edit case');
  await type('Phone', '');
  await press('Save');
  await screen.findByText(/06 39 98 00 01.? → .?\(empty\)/);
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});
