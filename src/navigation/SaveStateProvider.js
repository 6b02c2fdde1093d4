/** @import { ReactNode } from 'react' */
import { SaveState } from '../components/form/SaveState';
import { OPENING_A_CASE } from '../data/queries/cases';
import { useLostAnswers } from '../data/queries/lost-answers';
import { useIsSaving } from '../data/queries/write';
import { useCan } from '../data/session/actor';
import { navigationRef } from './navigationRef';

const openCaseForm = () => navigationRef.navigate('CaseForm');

/** @param {{ children: ReactNode }} props */
export function SaveStateProvider({ children }) {
  const isSaving = useIsSaving();
  const { saves: lost, latestKey } = useLostAnswers();
  const hasCaseForm = useCan('case.create');
  // A new case's form still holds its draft and files, and hands them to the case that was saved.
  const saves = lost.map((save) =>
    hasCaseForm && save.call === OPENING_A_CASE && save.recordId
      ? { ...save, acknowledge: openCaseForm }
      : save,
  );
  return <SaveState value={{ isSaving, saves, latestKey }}>{children}</SaveState>;
}
