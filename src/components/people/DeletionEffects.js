/** @import { DeletionStatus } from '../../../domain/accounts/privacy-schemas.js' */
import { mdiArchiveOutline, mdiDeleteOutline } from '@mdi/js';
import { useT } from '../../i18n/translate';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { StatusChip } from '../text/StatusChip';

const tones = /** @type {const} */ ({ pending: 'warning', done: 'success', rejected: 'neutral' });

/** @param {{ status: DeletionStatus }} props */
export function DeletionStatusChip({ status }) {
  const t = useT();
  return <StatusChip tone={tones[status]} label={t(`profile.deletion.status.${status}`)} />;
}

/** The person who asks and the administrator who answers read the same words. */
export function DeletionEffects() {
  const t = useT();
  return (
    <>
      <Section title={t('profile.deletion.goes')}>
        <Row icon={mdiDeleteOutline} title={t('profile.deletion.identity')} />
        <Row icon={mdiDeleteOutline} title={t('profile.deletion.positions')} />
        <Row icon={mdiDeleteOutline} title={t('profile.deletion.devices')} />
      </Section>
      <Section title={t('profile.deletion.stays')}>
        <Row icon={mdiArchiveOutline} title={t('profile.deletion.records')} />
        <Row icon={mdiArchiveOutline} title={t('profile.deletion.notes')} />
        <Row icon={mdiArchiveOutline} title={t('profile.deletion.elsewhere')} />
      </Section>
    </>
  );
}
