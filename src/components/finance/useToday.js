import { dateAt } from '../../../domain/time.js';
import { useNow } from '../../i18n/clock';
import { useFormat } from '../../i18n/format';

/** Today's date in the council's zone. */
export const useToday = () => dateAt(useNow(), useFormat().timeZone);
