import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../../domain/limits.js';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';

/**
 * The button that makes a task of each imported case, where that is possible.
 * @param {string[]} [caseIds]
 */
export function useHandOut(caseIds = []) {
  const t = useT();
  const navigation = useNavigation();
  const count = caseIds.length;
  if (!useCan('task.assign') || count === 0 || count > LIMITS.bulk) return null;
  return {
    label: t('imports.done.handOut', { count }),
    onPress: () => navigation.navigate('TaskForm', { caseIds }),
  };
}
