/** @import { ReactNode } from 'react' */
/** @import { Action } from '../controls/ActionButton' */
/** @import { LostSave } from '../form/SaveState' */
/** @import { Tone } from '../theme/theme' */
import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import get from 'lodash/get.js';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { create } from 'zustand';
import { useFormat } from '../../i18n/format';
import { useErrorText, useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { SaveState } from '../form/SaveState';
import { radius, space, useAppTheme, widths } from '../theme/theme';

const icons = {
  neutral: mdiInformationOutline,
  info: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  danger: mdiAlertCircleOutline,
};

/**
 * A message that stays on the page.
 * @param {{ tone?: Tone, icon?: string, title?: string, action?: Action | false, children?: ReactNode }} props
 */
export function Callout({ tone = 'info', icon = icons[tone], title, action, children }) {
  const { text: color, ground } = useAppTheme().tones[tone];
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.box, { backgroundColor: ground }]}>
      <Icon source={icon} size={20} color={color} />
      <View style={styles.body}>
        {title ? (
          <Text variant="titleSmall" style={{ color }}>
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="bodyMedium" style={{ color }}>
            {children}
          </Text>
        ) : null}
        {action && <ActionButton style={styles.action} {...action} />}
      </View>
    </View>
  );
}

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
function LostSaveInForm({ lostKey, error }) {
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

/**
 * Why a save failed, or what became of one that got no answer. Shows nothing while there is no error.
 * @param {{ error: unknown }} props
 */
export function ErrorCallout({ error }) {
  const errorText = useErrorText();
  const lostKey = get(error, 'details.lostKey');
  if (lostKey) return <LostSaveInForm lostKey={lostKey} error={error} />;
  return error ? <Callout tone="danger">{errorText(error)}</Callout> : null;
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  banner: { width: '100%', maxWidth: widths.readable, alignSelf: 'center', padding: space.sm },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.sm },
});
