/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
import { Text } from 'react-native-paper';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { useAppTheme } from '../theme/theme';
import { waitingText } from './progress';

/**
 * A row's day of return and obstacle, if it has either.
 * @param {{ record: Case | Task }} props
 */
export function WaitingLine({ record }) {
  const { tones } = useAppTheme();
  const waiting = waitingText(record, { t: useT(), format: useFormat() });
  if (waiting === '') return null;
  const { text: color } = tones[record.blockedReason ? 'warning' : 'info'];
  return (
    <Text variant="bodyMedium" numberOfLines={3} style={{ color }}>
      {waiting}
    </Text>
  );
}
