/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor.js';
import { useEffect, useMemo } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { isRestrictedField } from '../../../domain/cases/case-fields.js';
import { positionOf } from '../../../domain/tasks/check-in.js';
import { shareByDistrict, shareOut } from '../../../domain/tasks/share-out.js';
import { bulkTaskInput } from '../../../domain/tasks/task-inputs.js';
import { TASK_TYPES } from '../../../domain/tasks/task-schemas.js';
import { addDays } from '../../../domain/time.js';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { DateTimeField } from '../../components/form/DateField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SelectField } from '../../components/form/SelectField';
import { showRefusal } from '../../components/form/showRefusal';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { showMessage } from '../../components/layout/messages';
import { PersonChoices } from '../../components/people/PersonChoices';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { QueryState } from '../../components/layout/States';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { useActor } from '../../data/session/actor';
import { usePeople } from '../../data/queries/people';
import { useCreateTasks } from '../../data/queries/task-management';
import { useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { AddressWarnings, ChosenCases } from './ChosenCases';
import { useDoubles } from './useDoubles';
import { SharePreview } from './SharePreview';

const USUAL_DAYS = 7;
const assignmentForm = bulkTaskInput.omit({ caseIds: true, doubles: true });

/** @param {{ cases: Case[], leftOut: number }} props */
export function AssignmentForm({ cases: chosen, leftOut }) {
  const t = useT();
  const navigation = useNavigation();
  const today = useToday();
  const readsInstructions = !isRestrictedField(useActor(), 'instructions');
  const people = usePeople();
  const create = useCreateTasks();
  const form = useForm({
    resolver: zodResolver(assignmentForm),
    defaultValues: {
      assigneeIds: [],
      type: 'service',
      dueAt: addDays(today, USUAL_DAYS),
      requiresLocation: false,
      instructions: '',
      share: chosen.some(({ address }) => positionOf(address)) ? 'district' : 'list',
    },
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const { field: assignees } = useController({ control, name: 'assigneeIds' });
  const { field: rule } = useController({ control, name: 'share' });
  const requiresLocation = useWatch({ control, name: 'requiresLocation' });
  const { cases, doubles, warning } = useDoubles(chosen, useWatch({ control, name: 'type' }));
  const guard = useLeaveGuard(isDirty);

  // Someone who has left the list can no longer be unticked.
  const listed = assignees.value.filter(
    (id) => !people.data || people.data.some((it) => it.id === id),
  );
  useEffect(() => {
    if (listed.length < assignees.value.length) assignees.onChange(listed);
  });

  const count = cases.length;
  const several = chosen.length > 1;
  const caseIds = cases.map(({ id }) => id);
  const byDistrict = rule.value === 'district' && assignees.value.length > 1;
  const shares = useMemo(
    () =>
      byDistrict
        ? shareByDistrict(cases, assignees.value)
        : shareOut(
            cases.map(({ id }) => id),
            assignees.value,
          ),
    [byDistrict, cases, assignees.value],
  );

  /** @param {string} id */
  function shareOf(id) {
    const share = shares.find(({ assigneeId }) => assigneeId === id);
    return share && t('tasks.form.cases', { count: share.caseIds.length });
  }

  const save = form.handleSubmit(async (values) => {
    if (count === 0) return form.setError('root', { message: 'all_doubled' });
    try {
      await create.mutateAsync({ ...values, caseIds, doubles });
    } catch (failure) {
      return showRefusal(form, failure);
    }
    guard.allowLeaving();
    showMessage(t('tasks.form.created', { count }));
    const tasks = { screen: 'Tasks', params: { due: 'open' } };
    if (several) navigation.dispatch(StackActions.popTo('Tabs', tasks));
    else navigation.goBack();
  });

  const lacksAssignee = errors.assigneeIds && assignees.value.length === 0;
  const error = lacksAssignee ? 'assignee_required' : (errors.assigneeIds ?? errors.root);
  return (
    <Screen
      title={t('tasks.form.title', { count: count || 1 })}
      mainAction={{
        label: t('tasks.form.create', { count: count || 1 }),
        loading: isSubmitting || create.isSuccess,
        onPress: save,
      }}
      footer={error && <ErrorCallout error={error} />}
    >
      <ChosenCases cases={chosen} />
      {leftOut > 0 && (
        <Callout tone="warning">{t('tasks.form.leftOut', { count: leftOut })}</Callout>
      )}
      <SelectField
        control={control}
        name="type"
        label={t('tasks.type')}
        options={TASK_TYPES.map((value) => ({ value, label: t(`common.taskType.${value}`) }))}
      />
      {!create.isSuccess && warning}
      <DateTimeField control={control} name="dueAt" label={t('tasks.due')} min={today} />
      <SwitchField
        control={control}
        name="requiresLocation"
        label={t('tasks.form.requiresLocation')}
        hint={t('tasks.form.requiresLocationHint')}
      />
      {requiresLocation && <AddressWarnings cases={cases} />}
      {readsInstructions && (
        <TextField
          control={control}
          name="instructions"
          label={t('door.instructions.label')}
          hint={t('door.instructions.hint')}
          multiline
        />
      )}
      <FieldFrame label={t(several ? 'tasks.form.shareBetween' : 'tasks.form.assignTo')}>
        <Section>
          <QueryState query={people}>
            {(everyone) => (
              <PersonChoices
                label={t('tasks.form.assignTo')}
                people={everyone}
                several={several}
                chosenIds={assignees.value}
                onChoose={(id) => assignees.onChange(several ? xor(assignees.value, [id]) : [id])}
                remark={shareOf}
              />
            )}
          </QueryState>
        </Section>
      </FieldFrame>
      {assignees.value.length > 1 && count > 0 && (
        <SharePreview
          rule={byDistrict ? 'district' : 'list'}
          onChange={rule.onChange}
          cases={cases}
          shares={shares}
          people={people.data ?? []}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
