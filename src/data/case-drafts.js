/** @import { CaseDraft } from '../../domain/cases/case-form.js' */
/** @import { Reader } from '../../domain/cases/case-fields.js' */
/** @import { Owner } from './storage.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { restrictDraft } from '../../domain/cases/case-form.js';
import { can } from '../../domain/permissions.js';
import { reportAs } from '../device/report-error.js';
import { useDraft } from './drafts';
import { useActor } from './session/actor';
import { useWorkspace } from './session/WorkspaceProvider';
import { parseRow, prefixOf, removeRows, rowsUnder, tryToWrite } from './storage.js';

/** @typedef {ReturnType<typeof useDraft<CaseDraft>>} DraftStore */

/** @type {(id?: string) => DraftStore} */
export const useCaseDraft = (id) => useDraft(`case/${id ?? 'new'}`);

/** @param {Owner} owner @param {Reader} reader */
async function restrictStoredDrafts(owner, reader) {
  for (const [key, text] of await rowsUnder(AsyncStorage, `${prefixOf('draft', owner)}case/`)) {
    /** @type {CaseDraft | null} */
    const draft = parseRow(text);
    // A new case's draft holds only what this person typed.
    if (!draft?.base.version) continue;
    const left = restrictDraft(reader, draft);
    if (left) await tryToWrite(AsyncStorage, [[key, JSON.stringify(left)]]);
    else await removeRows(AsyncStorage, [key]);
  }
}

/** Drafts outlast the cache, so they must lose the party names when their author does. */
export function useRestrictedDrafts() {
  const { owner } = useWorkspace();
  const actor = useActor();
  useEffect(() => {
    if (!can(actor, 'case.view_parties'))
      restrictStoredDrafts(owner, actor).catch(reportAs('drafts.restrict'));
  }, [owner, actor]);
}
