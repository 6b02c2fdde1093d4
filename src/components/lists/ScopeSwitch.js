import { useT } from '../../i18n/translate';
import { Segments } from '../controls/Segments';

const SCOPES = /** @type {const} */ (['mine', 'office']);

/** @typedef {(typeof SCOPES)[number]} Scope */

/** @param {{ value: Scope | undefined, onChange: (scope: Scope) => void }} props */
export function ScopeSwitch(props) {
  const t = useT();
  const options = SCOPES.map((value) => ({ value, label: t(`common.${value}`) }));
  return <Segments label={t('tasks.whose')} options={options} {...props} />;
}
