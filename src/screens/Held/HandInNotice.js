/** @import { Action } from '../../components/controls/ActionButton' */
import { Callout } from '../../components/layout/Callout';
import { useSession } from '../../data/session/session';
import { useT } from '../../i18n/translate';

const TONES = /** @type {const} */ ({ sending: 'info', done: 'success', refused: 'warning' });

/**
 * Tells someone who has left a council what became of her unsent work there.
 * @param {{ action?: Action }} props
 */
export function HandInNotice({ action }) {
  const t = useT();
  const { handIn } = useSession();
  if (!handIn) return null;
  const { state, count, deleted = 0 } = handIn;
  const sentences = [
    count > 0 && t(`held.handIn.${state}`, { count }),
    deleted > 0 && t('held.handIn.deleted', { count: deleted }),
    state === 'done' && t('held.handIn.nothingKept'),
  ];
  return (
    <Callout tone={deleted > 0 ? 'warning' : TONES[state]} action={state !== 'sending' && action}>
      {sentences.filter(Boolean).join('\n')}
    </Callout>
  );
}
