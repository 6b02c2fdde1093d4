/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { TaskType } from '../../../domain/tasks/task-schemas.js' */
import partition from 'lodash/partition.js';
import { useMemo, useState } from 'react';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Callout } from '../../components/layout/Callout';
import { Section } from '../../components/layout/Section';
import { useHasOpenTask } from '../../data/queries/task-management';
import { useT } from '../../i18n/translate';
import { useReferences } from './ChosenCases';

/**
 * Leaves out the cases that already have an open task of this type, unless told otherwise. The
 * server refuses a second task on any case but the `doubles`, so none is made unseen.
 * @param {Case[]} chosen
 * @param {TaskType} type
 */
export function useDoubles(chosen, type) {
  const t = useT();
  const referencesOf = useReferences();
  const hasOpen = useHasOpenTask(chosen.map(({ id }) => id));
  const [acceptedType, setAcceptedType] = useState(/** @type {TaskType | null} */ (null));
  const isAccepted = acceptedType === type;
  // Sharing out by district is slow, and is done again whenever `cases` is another list.
  const [busy, free] = useMemo(
    () => partition(chosen, ({ id }) => hasOpen({ caseId: id, type })),
    [chosen, hasOpen, type],
  );
  const cases = isAccepted ? chosen : free;

  const count = busy.length;
  const ofType = { count, type: t(`common.taskType.${type}`) };
  const warning = count > 0 && (
    <>
      {chosen.length === 1 ? (
        <Callout tone="warning">{t('tasks.plan.doubles.ofOne', ofType)}</Callout>
      ) : (
        <Callout tone="warning" title={t('tasks.plan.doubles.found', ofType)}>
          {t(isAccepted ? 'tasks.plan.doubles.included' : 'tasks.plan.doubles.leftOut', {
            references: referencesOf(busy),
          })}
        </Callout>
      )}
      <Section>
        <SwitchRow
          title={t('tasks.plan.doubles.include', { count })}
          value={isAccepted}
          onChange={(accepts) => setAcceptedType(accepts ? type : null)}
        />
      </Section>
    </>
  );
  return { cases, doubles: isAccepted ? busy.map(({ id }) => id) : [], warning };
}
