// The button of each document, or false for someone who may not have it.
/** @import { DocumentKind } from '../../../domain/documents/document-rules.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Action } from '../../components/controls/ActionButton' */
import { mdiFileDocumentOutline } from '@mdi/js';
import {
  canHaveReceipt,
  canHaveReport,
  canHaveStatements,
  documentFileName,
} from '../../../domain/documents/document-rules.js';
import { showMessage } from '../../components/layout/messages';
import { useOnline } from '../../data/http/reachability';
import { useOpenDocument } from '../../data/queries/documents';
import { useActor } from '../../data/session/actor';
import { useLanguage } from '../../i18n/language';
import { useErrorText, useT } from '../../i18n/translate';

/**
 * @param {DocumentKind} kind
 * @returns {(path: string, subjects: string[], query?: Record<string, string>) => Action}
 */
function useDocumentAction(kind) {
  const t = useT();
  const errorText = useErrorText();
  const language = useLanguage();
  const online = useOnline();
  const open = useOpenDocument();
  return (path, subjects, query) => ({
    label: t(`documents.${kind}`),
    icon: mdiFileDocumentOutline,
    loading: open.isPending,
    onPress() {
      if (!online) return showMessage(t('common.connectionNeeded'));
      const name = documentFileName(kind, language, ...subjects);
      return open.mutate(
        { path, query: { ...query, language }, name },
        { onError: (error) => showMessage(errorText(error)) },
      );
    },
  });
}

/**
 * Offered once there is something to report.
 * @param {Task | undefined} task
 */
export function useReportAction(task) {
  const actor = useActor();
  const actionFor = useDocumentAction('report');
  if (!task || !canHaveReport(actor, task)) return false;
  const hasNews = task.progress.attempts > 0 || task.status === 'done';
  return hasNews && actionFor(`/tasks/${task.id}/report`, [task.caseReference]);
}

/** @param {{ id: string, receiptNumber: string, agent: { id: string } } | undefined} payment One that the server has. */
export function useReceiptAction(payment) {
  const actor = useActor();
  const actionFor = useDocumentAction('receipt');
  if (!payment || !canHaveReceipt(actor, payment)) return false;
  return actionFor(`/payments/${payment.id}/receipt`, [payment.receiptNumber]);
}

/** @param {{ creditor: string, from: string, to: string }} query */
export function useStatementAction({ creditor, from, to }) {
  const actor = useActor();
  const actionFor = useDocumentAction('statement');
  const query = { creditor, from, to };
  return canHaveStatements(actor) && actionFor('/finance/statement', [creditor, from, to], query);
}
