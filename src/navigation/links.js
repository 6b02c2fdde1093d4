/** @import { LinkingOptions, ParamListBase } from '@react-navigation/native' */
/** @import { AppRoute, Routes } from './routeTable' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { MINUTE } from '../../domain/time.js';
import { readRow, removeRows, tryToWrite } from '../data/storage.js';
import { navigationRef } from './navigationRef';

/** @typedef {LinkingOptions<ParamListBase>} AppLinking */

export const SIGN_IN_PATH = 'sign-in';

const appScheme = 'owm://';
const anyPrefix = /^(?:owm:\/\/|https?:\/\/[^/?#]*)\/?/;

/**
 * Links that arrived before anyone was signed in: the mail's, and the place to go afterwards.
 * @typedef {{ mail: { email: string, code: string } | null, path: string | null }} HeldLinks
 */
const nothingHeld = /** @type {HeldLinks} */ ({ mail: null, path: null });
export const useHeldLinks = create(() => nothingHeld);

// Someone who waits for a code may reload the page, or open the mail's link in another tab.
const WAITING_ROW = 'link-awaiting-sign-in';
const WAITS_FOR = 15 * MINUTE;

/** @param {string} path */
export function keepUntilSignIn(path) {
  const row = JSON.stringify({ path, until: Date.now() + WAITS_FOR });
  return tryToWrite(AsyncStorage, [[WAITING_ROW, row]]);
}

export function releaseHeldLinks() {
  useHeldLinks.setState(nothingHeld);
  return removeRows(AsyncStorage, [WAITING_ROW]);
}

/**
 * Keeps the leading slash, without which a browser takes the path as relative to the current one.
 * @param {string} url
 */
const pathOf = (url) => url.replace(anyPrefix, '/');

/**
 * The development client starts the app with a link of its own.
 * @param {string} url
 */
const leadsToScreen = (url) => !/^\/(?:sign-in|expo-development-client)\b/.test(pathOf(url));

/** @param {string | null} url */
function hold(url) {
  if (!url || !anyPrefix.test(url)) return;
  const path = pathOf(url);
  if (leadsToScreen(url)) return useHeldLinks.setState({ path });
  const state = getStateFromPath(path, { screens: { SignIn: SIGN_IN_PATH } });
  /** @type {{ email?: unknown, code?: unknown }} */
  const { email, code } = state?.routes[0].params ?? {};
  if (email) useHeldLinks.setState({ mail: { email: String(email), code: String(code ?? '') } });
}

export async function holdOpeningLink() {
  useHeldLinks.setState(nothingHeld);
  hold(await Linking.getInitialURL());
  const { path } = useHeldLinks.getState();
  // A link to the council picker is dropped, or it would open again once a council is picked.
  if (path && path !== '/councils') return;
  const kept = await readRow(AsyncStorage, WAITING_ROW);
  useHeldLinks.setState({ path: kept?.until > Date.now() ? kept.path : null });
}

/** Holds the links that arrive while the signed-in navigator is not there to follow them. */
export function holdLaterLinks() {
  const listener = Linking.addEventListener('url', ({ url }) => {
    if (!navigationRef.isReady()) hold(url);
  });
  return () => listener.remove();
}

/** @param {AppRoute[]} routes */
const pathsOf = (routes) =>
  Object.fromEntries(
    routes.map(({ name, path, parse, stringify }) => [name, { path, parse, stringify }]),
  );

/**
 * @param {Routes} routes
 * @returns {AppLinking}
 */
export function linkingFor({ tabs, stack }) {
  const underTabs = { path: '', screens: pathsOf(tabs) };
  return {
    prefixes: [appScheme, 'https://*'],
    filter: leadsToScreen,
    // The tabs lie under any screen that a link opens, so that Back has somewhere to go.
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: underTabs, ...pathsOf(stack) },
    },
  };
}

/**
 * Where the signed-in app opens: at the held link, or else at Home.
 * @param {AppLinking} linking
 */
export function openingState({ config }) {
  const { path } = useHeldLinks.getState();
  return getStateFromPath(path ?? '/', config) ?? getStateFromPath('/', config);
}
