import { CommonActions, useNavigation } from '@react-navigation/native';
import { Segments } from '../../components/controls/Segments';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';

/**
 * Chooses between the person's list, the office's if they may see it, and their round.
 * @param {{ value: 'mine' | 'office' | 'round' }} props
 */
export function TaskViews({ value }) {
  const t = useT();
  const navigation = useNavigation();
  const seesOffice = useCan('task.view_all');
  const options = [
    { value: 'mine', label: t(seesOffice ? 'common.mine' : 'round.list') },
    ...(seesOffice ? [{ value: 'office', label: t('common.office') }] : []),
    { value: 'round', label: t('round.title') },
  ];
  /** @param {string} chosen */
  function show(chosen) {
    const list = { view: undefined, day: undefined, scope: chosen, assigneeId: undefined };
    navigation.dispatch(CommonActions.setParams(chosen === 'round' ? { view: chosen } : list));
  }
  const label = t(seesOffice ? 'tasks.whose' : 'round.view');
  return <Segments label={label} options={options} value={value} onChange={show} />;
}
