import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../components/layout/Callout';
import { useT } from '../../i18n/translate';

/**
 * On a manager's Home, for as long as a held record waits.
 * @param {{ count?: number }} props
 */
export function HeldNotice({ count }) {
  const t = useT();
  const navigation = useNavigation();
  if (!count) return null;
  return (
    <Callout
      tone="warning"
      action={{ label: t('held.review'), onPress: () => navigation.navigate('HeldRecords') }}
    >
      {t('held.waiting', { count })}
    </Callout>
  );
}
