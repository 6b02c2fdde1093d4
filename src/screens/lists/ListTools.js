/** @import { ListFilter } from '../../data/queries/exports' */
import { mdiCheckboxMultipleMarkedOutline, mdiTrayArrowDown } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { canHaveDocuments } from '../../../domain/documents/document-rules.js';
import { IconAction } from '../../components/controls/ActionButton';
import { useActor, useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';

/**
 * Whether there is anything that this person can do to several rows.
 * @param {'tasks' | 'cases'} scope
 */
export function useCanSelect(scope) {
  const addsFees = useCan('finance.edit') && scope === 'cases';
  const reports = canHaveDocuments(useActor()) && scope === 'tasks';
  return useCan('task.assign') || addsFees || reports;
}

/**
 * Select and Export, in the masthead of Tasks and Records.
 * @param {{ scope: 'tasks' | 'cases', filter: ListFilter, onSelect: () => void }} props
 */
export function ListTools({ scope, filter, onSelect }) {
  const t = useT();
  const navigation = useNavigation();
  const canSelect = useCanSelect(scope);
  const canExport = useCan('data.export');
  return (
    <>
      {canSelect && (
        <IconAction
          icon={mdiCheckboxMultipleMarkedOutline}
          label={t(scope === 'tasks' ? 'tasks.selectTasks' : 'common.select')}
          onPress={onSelect}
        />
      )}
      {canExport && (
        <IconAction
          icon={mdiTrayArrowDown}
          label={t('finance.export.title')}
          onPress={() => navigation.navigate('Export', { scope, list: filter })}
        />
      )}
    </>
  );
}
