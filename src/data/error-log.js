// Importing this file starts the log.
/** @import { Report } from '../device/report-error.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual.js';
import { Platform } from 'react-native';
import { describeError, onErrorReported, reportAs } from '../device/report-error.js';
import { onUncaughtError } from '../device/uncaught-errors';
import { APP_VERSION } from './http/app-version';

const ROW = 'error-log';
const MOST_LINES = 100;

/**
 * A failure that repeats keeps one line, so that it cannot push the others out.
 * @typedef {{report: Report, version: string, count: number, first: string, last: string}} Line
 */

const turns = new Mutex();
/** Those that are not on disk yet. On a full device they stay here. @type {Line[]} */
let unsaved = [];

/** @type {(lines: Line[], added: Line) => Line[]} */
function withLine(lines, added) {
  const same = lines.find(
    ({ report, version }) => version === added.version && isEqual(report, added.report),
  );
  const line = same ? { ...added, first: same.first, count: same.count + added.count } : added;
  return [...lines.filter((each) => each !== same), line].slice(-MOST_LINES);
}

/** @param {Report} report */
function note({ code, ...rest }) {
  const at = new Date().toISOString();
  const report = code ? { ...rest, code } : rest;
  unsaved = withLine(unsaved, { report, version: APP_VERSION, count: 1, first: at, last: at });
}

/**
 * The log's own failures are only noted: reporting them would start another write.
 * @returns {Promise<Line[]>}
 */
async function readStored() {
  try {
    return [...JSON.parse((await AsyncStorage.getItem(ROW)) ?? '[]')];
  } catch (error) {
    note(describeError('log.read', error));
    return [];
  }
}

async function save() {
  if (unsaved.length === 0) return;
  const stored = await readStored();
  const saving = unsaved;
  unsaved = [];
  try {
    await AsyncStorage.setItem(ROW, JSON.stringify(saving.reduce(withLine, stored)));
  } catch (error) {
    unsaved = unsaved.reduce(withLine, saving);
    note(describeError('log.write', error));
  }
}

onErrorReported((report) => {
  note(report);
  turns.runExclusive(save);
});
onUncaughtError(reportAs('uncaught'));

/** @param {Line} line */
function textOf({ report: { place, type, code, frames }, version, count, first, last }) {
  const repeats = count > 1 && `(${count} times since ${first})`;
  const heading = [last, version, place, type, code, repeats].filter(Boolean).join(' ');
  return [heading, ...frames].join('\n  ');
}

/** The log as plain text, newest first. It is for developers, and so in English. */
export const readErrorLog = () =>
  turns.runExclusive(async () => {
    const stored = await readStored();
    const lines = unsaved.reduce(withLine, stored).reverse().map(textOf);
    const heading = `App ${APP_VERSION}, ${Platform.OS} ${Platform.Version}, ${new Date().toISOString()}`;
    return `${[heading, ...(lines.length > 0 ? lines : ['No failures.'])].join('\n\n')}\n`;
  });
