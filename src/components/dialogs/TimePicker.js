import range from 'lodash/range.js';
import { useState } from 'react';
import { useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { AppDialog } from './AppDialog';
import { FieldFrame } from '../form/FieldFrame';
import { Segments } from '../controls/Segments';

/** @param {number} number */
function twoDigits(number) {
  const label = String(number).padStart(2, '0');
  return { value: label, label };
}

const HOURS = range(24).map(twoDigits);
const MINUTES = range(0, 60, 5).map(twoDigits);

/**
 * Open while it is mounted. The date library's dial cannot be read out, translated or enlarged.
 * @param {{ time?: string, onPick: (time?: string) => void, onDismiss: () => void }} props Times are `HH:mm`; none means the end of the day.
 */
export function TimePicker({ time, onPick, onDismiss }) {
  const t = useT();
  const [hour, setHour] = useState(time?.slice(0, 2) ?? '09');
  const [minute, setMinute] = useState(time?.slice(3) ?? '00');
  const picked = `${hour}:${minute}`;

  /** @param {string} [chosen] */
  function close(chosen) {
    onPick(chosen);
    onDismiss();
  }

  return (
    <AppDialog
      title={`${t('common.time')} · ${picked}`}
      action={{ label: t('common.apply'), onPress: () => close(picked) }}
      onDismiss={onDismiss}
    >
      <FieldFrame label={t('common.hour')}>
        <Segments label={t('common.hour')} options={HOURS} value={hour} onChange={setHour} />
      </FieldFrame>
      <FieldFrame label={t('common.minutes')}>
        <Segments
          label={t('common.minutes')}
          options={MINUTES}
          value={minute}
          onChange={setMinute}
        />
      </FieldFrame>
      {time && (
        <ActionButton mode="outlined" label={t('common.endOfDay')} onPress={() => close()} />
      )}
    </AppDialog>
  );
}
