/** @import { HeldRecord } from '../../../domain/held/held-schemas.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
import { mdiMagnify } from '@mdi/js';
import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { showMessage } from '../../components/layout/messages';
import { Row } from '../../components/layout/Row';
import { EmptyState, WithoutRows } from '../../components/layout/States';
import { SearchBox } from '../../components/lists/SearchBox';
import { Muted } from '../../components/text/Muted';
import { useSettleHeld } from '../../data/queries/held-records';
import { useTasks } from '../../data/queries/tasks';
import { reportAs } from '../../device/report-error.js';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { useSearchLabel } from '../lists/useSearchLabel';

/**
 * Starts from the reference that the phone knew, and asks before filing, which is final.
 * @param {{ record: HeldRecord, onDismiss: () => void }} props
 */
export function FileOnTaskDialog({ record, onDismiss }) {
  const t = useT();
  const format = useFormat();
  const searchLabel = useSearchLabel();
  const filing = useSettleHeld(record, 'file');
  const [q, setQ] = useState(record.caseReference);
  const [chosen, setChosen] = useState(/** @type {Task | null} */ (null));
  const list = useTasks({ scope: 'office', q });
  /** @param {Task} task */
  const nameOf = (task) => `${task.caseReference} · ${t(`common.taskType.${task.type}`)}`;

  function onFiled() {
    showMessage(t('held.filed'));
    onDismiss();
  }

  if (chosen) {
    const hasPayment = record.entries.some(({ payment }) => payment);
    return (
      <ConfirmDialog
        title={t('held.confirm', { task: nameOf(chosen) })}
        message={[t('held.confirmHint'), ...(hasPayment ? [t('held.booksPayment')] : [])].join(' ')}
        confirmLabel={t('held.confirmLabel')}
        loading={filing.isPending}
        error={filing.error}
        onConfirm={() =>
          filing.mutateAsync({ taskId: chosen.id }).then(onFiled, reportAs('held.file'))
        }
        onDismiss={() => setChosen(null)}
      />
    );
  }

  return (
    <AppDialog
      rows
      title={t('held.file')}
      header={<SearchBox label={searchLabel} value={q} onChange={setQ} />}
      onDismiss={onDismiss}
    >
      <WithoutRows list={list}>
        <EmptyState icon={mdiMagnify} title={t('held.noTask')} body={t('held.noTaskHint')} />
      </WithoutRows>
      {sortBy(list.items, ({ id }) => id !== record.taskId).map((task) => (
        <Row
          key={task.id}
          title={nameOf(task)}
          description={task.debtorName ?? task.address.text}
          onPress={() => setChosen(task)}
        >
          <Muted>
            {t(`common.taskStatus.${task.status}`)} · {format.person(task.assignee)}
          </Muted>
        </Row>
      ))}
    </AppDialog>
  );
}
