import get from 'lodash/get.js';
import { useErrorText } from '../../i18n/translate';
import { Callout } from './Callout';
import { LostSaveInForm } from './LostSave';

/**
 * Why a save failed, or what became of one that got no answer. Shows nothing while there is no error.
 * @param {{ error: unknown }} props
 */
export function ErrorCallout({ error }) {
  const errorText = useErrorText();
  const lostKey = get(error, 'details.lostKey');
  if (lostKey) return <LostSaveInForm lostKey={lostKey} error={error} />;
  return error ? <Callout tone="danger">{errorText(error)}</Callout> : null;
}
