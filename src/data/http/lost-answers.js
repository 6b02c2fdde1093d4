/** @import { Workspace } from '../session/workspace' */
/** @import { Request } from './http.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import omit from 'lodash/omit.js';
import { createStore } from 'zustand/vanilla';
import { parseRow, removeRows, rowsUnder, saveWork } from '../storage.js';
import { ApiFailure, isFailure } from './failure';

/**
 * A save that the server may or may not have. It holds nothing of what was typed.
 * @typedef {{ call: string, key: string, at: number }} LostAnswer `call` is such as 'post /cases'.
 */

/**
 * Every save is noted on disk before it leaves, until its answer comes. The next save to the same
 * address takes the Idempotency-Key of one that got none, so the server does at most one of the two.
 * @param {Workspace} workspace
 */
function createLostAnswers({ owner, http, clock }) {
  const prefix = `lost-answer/${owner.userId}/${owner.councilId}/`;
  const store = createStore(() => ({
    byCall: /** @type {Record<string, LostAnswer>} */ ({}),
    /** The latest, even once acknowledged: its form must not call it unsaved. */
    latestKey: /** @type {string | null} */ (null),
  }));

  /** @param {LostAnswer} lost */
  const show = (lost) =>
    store.setState(({ byCall }) => ({ byCall: { ...byCall, [lost.call]: lost } }));

  const loaded = rowsUnder(AsyncStorage, prefix).then(
    (rows) => rows.flatMap(([, text]) => parseRow(text) ?? []).forEach(show),
    () => {},
  );

  /** @param {LostAnswer} save */
  async function forget({ call, key }) {
    if (store.getState().byCall[call]?.key === key) {
      store.setState(({ byCall }) => ({ byCall: omit(byCall, [call]) }));
    }
    await removeRows(AsyncStorage, [prefix + key]).catch(() => {});
  }

  /** @param {Request & { key: string }} request */
  async function send(request) {
    await loaded;
    const call = `${request.method} ${request.url}`;
    const earlier = store.getState().byCall[call];
    const save = earlier ?? { call, key: request.key, at: Number(clock.now()) };
    // A full disk must not stop the save. The note then lasts until the app closes.
    await saveWork(AsyncStorage, [[prefix + save.key, JSON.stringify(save)]]).catch(() => {});
    try {
      const answer = await http({ ...request, key: save.key });
      await forget(save);
      return answer;
    } catch (error) {
      if (isFailure(error, 'offline', 'server')) {
        show(save);
        store.setState({ latestKey: save.key });
        throw new ApiFailure(error.kind, { ...error.details, lostKey: save.key });
      }
      if (!earlier) await forget(save);
      if (!earlier || !isFailure(error, 'refused') || error.code !== 'key_reused') throw error;
      // Saving again would add a second record, so that waits until the person has acknowledged it.
      if (request.method !== 'post') await forget(save);
      throw new ApiFailure('refused', { code: 'already_saved', lostKey: save.key });
    }
  }

  return { store, send, forget };
}

/** @type {WeakMap<Workspace, ReturnType<typeof createLostAnswers>>} */
const byWorkspace = new WeakMap();

/** @param {Workspace} workspace */
export function lostAnswersOf(workspace) {
  const lostAnswers = byWorkspace.get(workspace) ?? createLostAnswers(workspace);
  byWorkspace.set(workspace, lostAnswers);
  return lostAnswers;
}
