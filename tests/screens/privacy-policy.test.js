import { Linking } from 'react-native';
import { office, press, renderApp, screen, waitFor } from '../support/screens/app';

const POLICY = 'https://www.office.example/privacy';

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

const withPolicy = () => office.open({ env: { PRIVACY_POLICY_URL: POLICY } });

test('the office’s privacy policy opens before sign-in', async () => {
  await withPolicy();
  await renderApp(undefined, { language: 'fr' });
  await press('Politique de confidentialité');
  expect(Linking.openURL.mock.calls).toEqual([[POLICY]]);
});

test('it opens from Profile, and a phone without a browser shows its address', async () => {
  await withPolicy();
  await renderApp('agent', { path: '/profile' });
  Linking.openURL.mockRejectedValue(new Error('No app can open this'));
  await press('Privacy policy');
  await screen.findByText(new RegExp(POLICY));
  expect(Linking.openURL.mock.calls).toEqual([[POLICY]]);
});

test('an office that has set none shows no link', async () => {
  expect(await office.nobody.ok.get('/about')).toEqual({ privacyPolicyUrl: null });
  await renderApp();
  await screen.findByLabelText('Work e-mail');
  await waitFor(() => expect(screen.queryByText('Privacy policy')).toBeNull());
});
