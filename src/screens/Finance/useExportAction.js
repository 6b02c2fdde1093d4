/** @import { ExportScope } from '../../../domain/exports/export-schemas.js' */
/** @import { Period } from '../../../domain/finance/periods.js' */
import { mdiTrayArrowDown } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useOnline } from '../../data/http/reachability';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';

/**
 * The button that opens Export with these choices, or false for someone who may not.
 * @param {Period & { scope: ExportScope, list?: { creditor: string } }} choices
 */
export function useExportAction(choices) {
  const t = useT();
  const navigation = useNavigation();
  const online = useOnline();
  return (
    useCan('data.export') && {
      label: t('finance.export.title'),
      icon: mdiTrayArrowDown,
      disabled: !online,
      onPress: () => navigation.navigate('Export', choices),
    }
  );
}
