/** @import { Entry } from '../../data/outbox/outbox-entry.js' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Row } from '../../components/layout/Row';
import { space } from '../../components/theme/theme';
import { isOnlyHere } from '../../data/outbox/outbox-entry.js';
import { useDiscardEntries, useRetryPhoto } from '../../data/outbox/sync-status';
import { useErrorText, useT } from '../../i18n/translate';
import { EntrySummary } from './EntrySummary';

/** @param {{entry: Entry, onOpen: () => void}} props */
export function RefusedEntry({ entry, onOpen }) {
  const t = useT();
  const errorText = useErrorText();
  const discard = useDiscardEntries();
  const retry = useRetryPhoto();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <Row>
      <EntrySummary entry={entry} />
      <View style={styles.reason}>
        <Callout tone="danger">{errorText(entry.refusal)}</Callout>
        <ErrorCallout error={retry.error} />
      </View>
      <View style={styles.actions}>
        <ActionButton
          label={t(entry.task ? 'offline.openTask' : 'offline.openCase')}
          onPress={onOpen}
        />
        {'photo' in entry && (
          <ActionButton label={t('common.retry')} onPress={() => retry.mutate(entry)} />
        )}
        {isOnlyHere(entry) ? (
          <ActionButton
            destructive
            label={t('offline.delete')}
            onPress={() => setConfirming(true)}
          />
        ) : (
          <ActionButton label={t('offline.dismiss')} onPress={() => discard.mutate([entry])} />
        )}
      </View>
      <ConfirmDialog
        visible={isConfirming}
        title={t('offline.confirmDelete.title')}
        message={t('offline.confirmDelete.message')}
        confirmLabel={t('offline.delete')}
        destructive
        error={discard.error}
        onConfirm={() => discard.mutate([entry])}
        onDismiss={() => setConfirming(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: space.sm, gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -space.md,
    marginBottom: -space.sm,
  },
});
