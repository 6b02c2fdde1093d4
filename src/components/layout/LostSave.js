// What a person is told of a save whose answer never came.
/** @import { LostSave } from '../form/SaveState' */
import get from 'lodash/get.js';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useFormat } from '../../i18n/format';
import { useErrorText, useT } from '../../i18n/translate';
import { SaveState } from '../form/SaveState';
import { space, widths } from '../theme/theme';
import { Callout } from './Callout';

/** @param {{ save: LostSave, cause?: string }} props Only the save's own form knows its `cause`. */
function LostSaveCallout({ save: { at, recordId, acknowledge }, cause }) {
  const t = useT();
  const time = useFormat().dateTime(at);
  if (recordId === undefined) {
    return (
      <Callout tone="warning" title={cause}>
        {t('common.lostAnswer.unknown', { time })}
      </Callout>
    );
  }
  // In an open form, an unconfirmed save cannot be dismissed: a slow server may yet finish it.
  const isSettled = Boolean(recordId) || !cause;
  const action = isSettled && { label: t('common.lostAnswer.acknowledge'), onPress: acknowledge };
  return (
    <Callout tone="warning" title={recordId ? undefined : cause} action={action}>
      {t(recordId ? 'common.lostAnswer.saved' : 'common.lostAnswer.notSaved', { time })}
    </Callout>
  );
}

/** The key of the lost save that an open form tells of. */
const useKeyInForm = create(() => '');

/** Tells of a lost answer once its form is closed, or after a reload. */
export function LostSaveBanner() {
  const keyInForm = useKeyInForm();
  const save = useContext(SaveState).saves.find(({ key }) => key !== keyInForm);
  if (!save) return null;
  return (
    <View style={styles.banner}>
      <LostSaveCallout save={save} />
    </View>
  );
}

/** @param {{ lostKey: string, error: unknown }} props */
export function LostSaveInForm({ lostKey, error }) {
  const t = useT();
  const errorText = useErrorText();
  const save = useContext(SaveState).saves.find(({ key }) => key === lostKey);
  useEffect(() => {
    useKeyInForm.setState(lostKey, true);
    return () => useKeyInForm.setState('', true);
  }, [lostKey]);
  if (get(error, 'code') === 'already_saved') {
    const action = save && { label: t('common.lostAnswer.acknowledge'), onPress: save.acknowledge };
    return (
      <Callout tone="warning" action={action}>
        {errorText(error)}
      </Callout>
    );
  }
  return save ? <LostSaveCallout save={save} cause={errorText(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: widths.readable, alignSelf: 'center', padding: space.sm },
});
