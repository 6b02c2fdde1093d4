import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../components/layout/Callout';
import { useHeldRecords } from '../../data/queries/held-records';
import { useT } from '../../i18n/translate';

/** On a manager's Home, for as long as a held record waits. */
export function HeldNotice() {
  const t = useT();
  const navigation = useNavigation();
  const { items, hasMore } = useHeldRecords('held');
  if (items.length === 0) return null;
  return (
    <Callout
      tone="warning"
      action={{ label: t('held.review'), onPress: () => navigation.navigate('HeldRecords') }}
    >
      {t(hasMore ? 'held.waitingMore' : 'held.waiting', { count: items.length })}
    </Callout>
  );
}
