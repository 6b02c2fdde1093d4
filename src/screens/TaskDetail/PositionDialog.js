/** @import { Fix, Point } from '../../../domain/tasks/check-in.js' */
/** @import { TaskView } from '../../data/outbox/task-view.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { mdiMapMarkerRemoveOutline, mdiMapOutline } from '@mdi/js';
import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { fixOf } from '../../../domain/tasks/arrival.js';
import { distanceM, judgeFix, positionOf } from '../../../domain/tasks/check-in.js';
import {
  coordinates,
  isFarMove,
  readCoordinates,
  writeCoordinates,
} from '../../../domain/cases/coordinates.js';
import { liftLocationInput } from '../../../domain/tasks/task-inputs.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { ClashCallout } from '../../components/form/ClashCallout';
import { showRefusal } from '../../components/form/showRefusal';
import { TextField } from '../../components/form/TextField';
import { FormDialog, STAYS_OPEN } from '../../components/dialogs/FormDialog';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useCheckWords } from '../../components/timeline/useCheckWords';
import { useCorrectPosition } from '../../data/queries/task-management';
import { useTask } from '../../data/queries/tasks';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { FarMoveDialog } from '../Plan/FarMoveDialog';
import { useOpenMap } from './useOpenMap';

/** @typedef {{ coordinates: Point, reason: string }} Correction */

const SHOWN_CHECKS = 3;
const positionForm = liftLocationInput.extend({ coordinates });

/**
 * A check-in's position is offered only if it is accurate enough and was not mocked.
 * @param {Fix} fix
 */
const isReliable = (fix) => judgeFix(fix, fix).passed;

/** @param {TaskView} task */
const usableChecks = (task) =>
  task.events
    .flatMap((event) => {
      const { check } = event;
      const fix = check && !check.passed && !check.voided && fixOf(event);
      return fix && isReliable(fix) ? [{ ...event, check, point: fix }] : [];
    })
    .slice(-SHOWN_CHECKS)
    .reverse();

/** @param {{ task: TaskView, onDismiss: () => void }} props */
export function PositionDialog({ task, onDismiss }) {
  const t = useT();
  const format = useFormat();
  const { distance, figures } = useCheckWords();
  const openMap = useOpenMap();

  const correct = useCorrectPosition();
  const form = useForm({
    resolver: zodResolver(positionForm),
    defaultValues: { coordinates: '', reason: '' },
  });
  const { control } = form;
  const checks = usableChecks(task);
  const [seen, setSeen] = useState(task.address);
  const [doubtful, setDoubtful] = useState(/** @type {Correction | null} */ (null));
  const address = useTask(task.id).data?.address ?? seen;
  const isClash = !isEqual(address, seen) && !correct.isPending && !correct.isSuccess;
  const from = positionOf(address);
  const seenAt = positionOf(seen);
  const to = readCoordinates(useWatch({ control, name: 'coordinates' }));

  /** @param {Point} point */
  const fill = (point) =>
    form.setValue('coordinates', writeCoordinates(point), {
      shouldDirty: true,
      shouldValidate: true,
    });

  function keepMine() {
    setSeen(address);
    form.clearErrors('root');
  }

  /** @param {Correction} values */
  async function save({ coordinates: point, reason }) {
    await correct.mutateAsync({ id: task.id, ...point, reason, seen });
    showMessage(t('tasks.remedies.corrected'));
  }

  /** @param {Correction} values */
  function saveUnlessFar(values) {
    if (!seenAt || !isFarMove(seenAt, values.coordinates)) return save(values);
    setDoubtful(values);
    return STAYS_OPEN;
  }

  /** @param {Correction} values */
  const saveAnyway = (values) =>
    save(values).then(onDismiss, (failure) => {
      setDoubtful(null);
      showRefusal(form, failure);
    });

  return (
    <FormDialog
      form={form}
      title={t('tasks.remedies.correct')}
      submitLabel={t('common.save')}
      onSubmit={saveUnlessFar}
      onDismiss={onDismiss}
    >
      <Muted>{t('tasks.remedies.correctEffect')}</Muted>
      {checks.length > 0 && (
        <Section>
          {checks.map(({ id, user, at, check, point }) => (
            <Row
              key={id}
              icon={mdiMapMarkerRemoveOutline}
              title={t('tasks.remedies.fromCheck', { name: format.person(user) })}
              description={`${format.dateTime(at)} · ${figures(check)}`}
              trailing={null}
              onPress={() => fill(point)}
            />
          ))}
        </Section>
      )}
      <TextField
        control={control}
        name="coordinates"
        label={t('tasks.remedies.coordinates')}
        hint={
          from && to
            ? t('tasks.remedies.moves', { distance: distance(distanceM(from, to)) })
            : t('tasks.remedies.coordinatesHint')
        }
        autoCorrect={false}
      />
      {to && (
        <ActionButton
          mode="outlined"
          icon={mdiMapOutline}
          label={t('tasks.remedies.showOnMap')}
          onPress={() => openMap(address.text, to)}
        />
      )}
      <TextField control={control} name="reason" label={t('common.reason')} multiline />
      {isClash && (
        <ClashCallout
          label={t('cases.field.address')}
          theirs={from ? `${address.text} (${writeCoordinates(from)})` : address.text}
          keepMine={keepMine}
          takeTheirs={onDismiss}
        />
      )}
      {doubtful && seenAt && (
        <FarMoveDialog
          from={seenAt}
          to={doubtful.coordinates}
          loading={correct.isPending}
          onConfirm={() => saveAnyway(doubtful)}
          onDismiss={() => setDoubtful(null)}
        />
      )}
    </FormDialog>
  );
}
