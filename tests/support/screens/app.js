import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Modal, StyleSheet } from 'react-native';
import { endDismissal } from '../../../src/components/dialogs/Overlay';
import { resumeTaps } from '../../../src/components/layout/TapGuard';
import { writeSession } from '../../../src/data/session/stored-session';
import { device } from '../../../src/data/session/this-device';
import { setLanguage } from '../../../src/i18n/language';
import { App } from '../../../src/navigation/App';
import { office } from './remote-office';

export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export { phone } from './phone';
export { office };

const linkListeners = new Set();
Linking.addEventListener.mockImplementation((_type, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) };
});

const appLink = (path) => `owm:/${path}`;

async function start(path) {
  Linking.getInitialURL.mockResolvedValue(path ? appLink(path) : null);
  render(<App />);
  await waitFor(() => expect(screen.getAllByRole('heading')).not.toHaveLength(0));
  if (screen.queryByText('This screen could not be shown')) throw new Error('The app crashed.');
}

/**
 * Starts the whole app: signed in as one of `office.people`, or at Sign in when there is no name.
 * `path` is a link that opens it, such as `/tasks/${id}`.
 */
export async function renderApp(name, { path, council, language = 'en' } = {}) {
  if (name) {
    const token = await office.signIn(name);
    const user = await office.as(name).ok.get('/me');
    const councilId = office.councils[council]?.id ?? office.people[name].councilId;
    await writeSession(device, { token, user, councilId });
  }
  await setLanguage(language);
  await start(path);
}

/** Closes the app and opens it again, with only what it had saved. */
export async function restartApp({ path } = {}) {
  screen.unmount();
  await start(path);
}

/** Follows a link while the app is open. */
export function openLink(path) {
  return act(async () => linkListeners.forEach((listener) => listener({ url: appLink(path) })));
}

function isGuarded(element) {
  if (!element) return false;
  if (element.props.testID !== 'tap-guard') return isGuarded(element.parent);
  return StyleSheet.flatten(element.props.style).pointerEvents === 'none';
}

const isMounted = (element) =>
  element === screen.UNSAFE_root || (element.parent !== null && isMounted(element.parent));

/**
 * A deliberate tap: the moment for which a new screen ignores taps has passed.
 * Answers false if the control went away first.
 */
async function tryToTap(control) {
  act(endDismissal);
  act(resumeTaps);
  // A screen that is still being drawn may not have heard, or may have started another pause.
  while (isMounted(control) && isGuarded(control)) {
    await new Promise((resolve) => setTimeout(resolve));
    act(resumeTaps);
  }
  if (!isMounted(control)) return false;
  await act(async () => void fireEvent.press(control));
  return true;
}

export async function tap(control) {
  if (!(await tryToTap(control))) throw new Error('The control went away before the tap.');
}

/** A dialog covers the screen, whose controls a finger reaches only once it has closed. */
function uncovered() {
  const modal = screen.UNSAFE_queryByType(Modal);
  return modal ? within(modal) : screen;
}

/** Waits until a control with this name is within reach, then presses it. */
export async function press(name, role = 'button') {
  const controls = await waitFor(() => uncovered().getAllByRole(role, { name, disabled: false }));
  if (!(await tryToTap(controls.at(-1)))) await press(name, role);
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Takes the route's name, such as 'Tasks'. The bar ignores presses until it has been laid out. */
export async function openTab(name) {
  const layout = { width: 390, height: 80 };
  fireEvent(await screen.findByTestId('bottom-navigation-bar'), 'layout', {
    nativeEvent: { layout },
  });
  await tap(screen.getByTestId(`tab-${name}`));
}

/** Waits until this task or case is whole in the offline copy, which is fetched in the background. */
export function savedOnPhone(id) {
  return waitFor(async () => {
    const key = (await AsyncStorage.getAllKeys()).find((each) => each.endsWith(`s/${id}`));
    expect(JSON.parse(await AsyncStorage.getItem(key))).not.toHaveProperty('shortened');
  });
}
