import { dateAt } from '../../../domain/time.js';
import { useFormat } from '../../i18n/format';
import { useNow } from '../useNow';

/** Today's date in the council's zone. */
export const useToday = () => dateAt(useNow(), useFormat().timeZone);
