/** @import { Period } from '../../../domain/finance/periods.js' */
import { CommonActions, useNavigation } from '@react-navigation/native';
import { date } from '../../../domain/fields.js';
import { PERIOD_PRESETS } from '../../../domain/finance/periods.js';
import { useToday } from '../../i18n/format';

/**
 * The period lives in the address, so that a reload, a link and Back all keep it.
 * @param {Partial<Period> | undefined} params The route's.
 */
export function usePeriod(params) {
  const navigation = useNavigation();
  const usual = PERIOD_PRESETS.last12Months(useToday());
  const from = date.safeParse(params?.from).data ?? usual.from;
  const to = date.safeParse(params?.to).data ?? usual.to;
  return {
    period: { from, to },
    /** @param {Period} period */
    setPeriod: (period) => navigation.dispatch(CommonActions.setParams(period)),
  };
}
