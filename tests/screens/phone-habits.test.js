import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { office, openLink, press, renderApp, screen, type } from '../support/screens/app';

test('a dialog makes way for the screen that a link opens, and comes back with its text', async () => {
  const task = await office.newTask();
  await renderApp('agent', { path: `/tasks/${task.id}` });
  await press('Add note');
  await type('Note', 'The caretaker has the key.');
  await openLink('/notifications');
  await screen.findByRole('heading', { name: 'Notifications' });
  expect(screen.queryByTestId('dialog', { includeHiddenElements: true })).toBeNull();
  await press('Back');
  expect(await screen.findByDisplayValue('The caretaker has the key.')).toBeOnTheScreen();
});

test('Back ends a selection without leaving the list, by Android’s own button too', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('manager', { path: '/records' });
  await press('Select');
  await screen.findByText('0 selected');
  if (Platform.OS === 'android') await act(async () => listen.mock.lastCall[1]());
  else await press('Back');
  expect(await screen.findByRole('heading', { name: 'Records' })).toBeOnTheScreen();
  listen.mockRestore();
});

test('Home lies ready under a task that a link opened, for a swipe back to uncover', async () => {
  const task = await office.newTask();
  await renderApp('agent', { path: `/tasks/${task.id}` });
  await screen.findByText('Start');
  // Queries also find what React holds back, but toJSON gives only what is drawn.
  const drawn = JSON.stringify(screen.toJSON(), ['children']);
  expect(drawn).toContain('Bailiffe');
});
