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
  const { state, count } = handIn;
  return (
    <Callout tone={TONES[state]} action={state !== 'sending' && action}>
      {t(`held.handIn.${state}`, { count })}
    </Callout>
  );
}
