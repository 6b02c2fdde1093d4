import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform, Text, View } from 'react-native';
import { Overlay } from '../../src/components/dialogs/Overlay';
import { onNetworkChange } from '../../src/device/network-changes';
import { office, openLink, phone, press, renderApp, screen, type } from '../support/screens/app';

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

const modals = () => screen.UNSAFE_queryAllByType('Modal');
const systemBack = () => act(async () => modals()[0].props.onRequestClose());

test('a question over a form shares its modal, and Back answers the upper one', async () => {
  const task = await office.newTask();
  await renderApp('agent', { path: `/tasks/${task.id}` });
  await press('Add note');
  await type('Note', 'The caretaker has the key.');
  await systemBack();
  await screen.findByRole('button', { name: 'Keep editing' });
  expect(modals()).toHaveLength(1);
  expect(screen.queryByDisplayValue('The caretaker has the key.')).toBeNull();

  await systemBack();
  expect(screen.getByDisplayValue('The caretaker has the key.')).toBeOnTheScreen();
  await press('Cancel');
  await press('Discard');
  expect(modals()).toHaveLength(0);
});

test('of two overlays side by side the later one shows, and then the earlier one again', async () => {
  const overlays = (...names) => (
    <View>
      {names.map((name) => (
        <Overlay key={name} label={name} onRequestClose={() => {}}>
          <Text>{name}</Text>
        </Overlay>
      ))}
    </View>
  );
  render(overlays('form'));
  await screen.findByText('form');
  screen.rerender(overlays('form', 'question'));
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await screen.findByText('question');
  expect(screen.queryByText('form')).toBeNull();
  screen.rerender(overlays('form'));
  await screen.findByText('form');
});

test('every part of the app that waits for the network hears it come back', async () => {
  const listeners = [jest.fn(), jest.fn()];
  phone.goOffline();
  const stops = listeners.map(onNetworkChange);
  phone.goOnline();
  for (const listener of listeners) expect(listener).toHaveBeenCalledTimes(1);
  stops.forEach((stop) => stop());
});
