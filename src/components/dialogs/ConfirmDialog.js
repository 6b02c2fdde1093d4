import { useContext, useState } from 'react';
import { useT } from '../../i18n/translate';
import { AppDialog } from './AppDialog';
import { SaveState } from '../form/SaveState';
import { ErrorCallout } from '../layout/ErrorCallout';
import { Muted } from '../text/Muted';

/**
 * @param {object} props
 * @param {boolean} [props.visible]
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.confirmLabel
 * @param {() => unknown} props.onConfirm
 * @param {() => void} props.onDismiss
 * @param {string} [props.dismissLabel]
 * @param {boolean} [props.destructive]
 * @param {boolean} [props.loading]
 * @param {unknown} [props.error]
 * @param {boolean} [props.overAnyScreen]
 */
export function ConfirmDialog({ message, confirmLabel, onConfirm, error, ...props }) {
  const { destructive, loading, ...dialog } = props;
  return (
    <AppDialog
      action={{ label: confirmLabel, onPress: onConfirm, destructive, loading }}
      {...dialog}
    >
      <Muted variant="bodyLarge">{message}</Muted>
      <ErrorCallout error={error} />
    </AppDialog>
  );
}

/**
 * The question asked before typed text is thrown away.
 * @param {{ visible: boolean, onDiscard: () => void, onKeep: () => void }} props
 */
export function DiscardDialog({ visible, onDiscard, onKeep }) {
  const t = useT();
  const { latestKey } = useContext(SaveState);
  const [keyAtOpening] = useState(latestKey);
  const mayBeSaved = latestKey !== keyAtOpening;
  return (
    <ConfirmDialog
      visible={visible}
      overAnyScreen
      title={t('common.discard.title')}
      message={t(mayBeSaved ? 'common.discard.mayBeSaved' : 'common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.keep')}
      destructive
      onConfirm={onDiscard}
      onDismiss={onKeep}
    />
  );
}
