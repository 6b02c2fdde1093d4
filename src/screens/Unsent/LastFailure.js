import { Callout } from '../../components/layout/Callout';
import { useLastFailure } from '../../data/outbox/sync-status';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

const REASONS = /** @type {const} */ (['offline', 'throttled', 'storage_full', 'fault']);

export function LastFailure() {
  const t = useT();
  const format = useFormat();
  const failure = useLastFailure();
  if (!failure) return null;
  const reason = REASONS.find((each) => each === failure.code) ?? 'server';
  return (
    <Callout
      tone="neutral"
      title={t('phones.failure.title', { when: format.dateTime(failure.at) })}
    >
      {t(`phones.failure.${reason}`)}
    </Callout>
  );
}
