/** @import { Action } from '../../components/controls/ActionButton' */
import { mdiFileDocumentMultipleOutline } from '@mdi/js';
import { useState } from 'react';
import { canHaveDocuments } from '../../../domain/documents/document-rules.js';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { Muted } from '../../components/text/Muted';
import { useAskedExport, useRequestReports } from '../../data/queries/exports';
import { useActor } from '../../data/session/actor';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { ExportProgress } from '../Export/ExportProgress';

const NOT_BEGUN = /** @type {const} */ ({ scope: 'reports', rowsWritten: 0, rowCount: null });

/**
 * Follows the file while it is made, and hands it over.
 * @param {{ id?: string, refusal: unknown, onDismiss: () => void }} props
 */
function ReportsDialog({ id, refusal, onDismiss }) {
  const t = useT();
  const { exports, download, job, readyId } = useAskedExport(id);

  const failure = refusal ?? job?.failure ?? download.error ?? exports.error;
  return (
    <AppDialog
      title={t('documents.reports')}
      dismissLabel={t('documents.close')}
      onDismiss={onDismiss}
      action={
        readyId !== undefined && {
          label: t('documents.download'),
          loading: download.isPending,
          onPress: () => download.mutate(readyId),
        }
      }
    >
      {!failure && !readyId && <ExportProgress job={job ?? NOT_BEGUN} />}
      {!failure && (
        <Muted variant="bodyLarge">
          {readyId ? t('documents.ready', { count: job?.rowsWritten }) : t('documents.goesOn')}
        </Muted>
      )}
      <ErrorCallout error={failure} />
    </AppDialog>
  );
}

/**
 * The button that makes one file of these tasks' reports, and its dialog.
 * @param {string[]} taskIds
 */
export function useReportsAction(taskIds) {
  const t = useT();
  const actor = useActor();
  const language = useLanguage();
  const request = useRequestReports();
  const [isOpen, setIsOpen] = useState(false);

  /** @type {Action | false} */
  const action = canHaveDocuments(actor) && {
    label: t('documents.reports'),
    icon: mdiFileDocumentMultipleOutline,
    disabled: taskIds.length === 0,
    onPress() {
      request.mutate({ taskIds, language });
      setIsOpen(true);
    },
  };
  const dialog = isOpen && (
    <ReportsDialog
      id={request.data?.id}
      refusal={request.error}
      onDismiss={() => setIsOpen(false)}
    />
  );
  return { action, dialog };
}
