import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';

/** What a search of tasks or cases looks in. Names find nothing for someone who may not see them. */
export function useSearchLabel() {
  const t = useT();
  return t(useCan('case.view_parties') ? 'cases.search' : 'cases.searchNoParties');
}
