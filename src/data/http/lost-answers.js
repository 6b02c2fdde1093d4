/** @import { Workspace } from '../session/workspace' */
/** @import { Request } from './http.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import omit from 'lodash/omit.js';
import { createStore } from 'zustand/vanilla';
import { reportAs } from '../../device/report-error.js';
import { parseRow, removeRows, rowsUnder, saveWork } from '../storage.js';
import { ApiFailure, isFailure, isUnanswered } from './failure';

/**
 * A save that the server may or may not have. It holds nothing of what was typed.
 * @typedef {{ call: string, key: string, at: number }} LostAnswer `call` is such as 'post /cases'.
 */

/**
 * Every save is noted on disk before it leaves, until its answer comes. Another save to the same
 * address first asks what became of one that got none. If the server does not have it yet, the new
 * save takes its Idempotency-Key, so that at most one of the two is done.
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
    reportAs('saves.read'),
  );

  /** @param {LostAnswer} save */
  async function forget({ call, key }) {
    if (store.getState().byCall[call]?.key === key) {
      store.setState(({ byCall }) => ({ byCall: omit(byCall, [call]) }));
    }
    await removeRows(AsyncStorage, [prefix + key]).catch(reportAs('saves.forget'));
  }

  /** The key under which each unanswered submission left, by the submission's own. */
  const sentAs = /** @type {Map<string, string>} */ (new Map());

  /** @param {ApiFailure} error @param {LostAnswer} save */
  function unanswered(error, save) {
    show(save);
    store.setState({ latestKey: save.key });
    return new ApiFailure(error.kind, { ...error.details, lostKey: save.key });
  }

  /** @param {LostAnswer} earlier */
  async function alreadySaved(earlier) {
    // A second POST would add a second record, so it waits until the person has acknowledged the first.
    if (!earlier.call.startsWith('post ')) await forget(earlier);
    return new ApiFailure('refused', { code: 'already_saved', lostKey: earlier.key });
  }

  /** @param {LostAnswer} earlier */
  async function refuseIfSaved(earlier) {
    const { recordId } = await http({ url: '/receipts', params: { key: earlier.key } }).catch(
      (error) => Promise.reject(isUnanswered(error) ? unanswered(error, earlier) : error),
    );
    if (recordId) throw await alreadySaved(earlier);
  }

  /** @param {Request & { key: string }} request */
  async function send(request) {
    await loaded;
    const call = `${request.method} ${request.url}`;
    const earlier = store.getState().byCall[call];
    const retriedKey = sentAs.get(request.key);
    if (earlier && !retriedKey) await refuseIfSaved(earlier);
    const save = { call, key: retriedKey ?? earlier?.key ?? request.key, at: Number(clock.now()) };
    const sharesKey = save.key === earlier?.key;
    // A full disk must not stop the save. The note then lasts until the app closes.
    await saveWork(AsyncStorage, [[prefix + save.key, JSON.stringify(save)]]).catch(
      reportAs('saves.note'),
    );
    try {
      const answer = await http({ ...request, key: save.key });
      await forget(save);
      return answer;
    } catch (error) {
      if (isUnanswered(error)) {
        sentAs.set(request.key, save.key);
        throw unanswered(error, save);
      }
      if (!sharesKey) await forget(save);
      const wasOvertaken = sharesKey && isFailure(error, 'refused') && error.code === 'key_reused';
      throw wasOvertaken ? await alreadySaved(earlier) : error;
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
