import { Row } from '../../components/layout/Row';
import { Loading } from '../../components/layout/States';
import { useT } from '../../i18n/translate';

/**
 * Stands in for figures that only the server has.
 * @param {{ failed: boolean }} props
 */
export function NotLoaded({ failed }) {
  const t = useT();
  if (!failed) return <Loading />;
  return <Row title={t('common.connectionNeeded')} description={t('common.offlineHint')} />;
}
