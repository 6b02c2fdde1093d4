/** @import { SheetScope } from '../../../domain/exports/export-schemas.js' */
import { exportsOwnOnly, isOfMoney } from '../../../domain/exports/export-rules.js';
import { can, canSeeAmountDue } from '../../../domain/permissions.js';
import { Callout } from '../../components/layout/Callout';
import { Muted } from '../../components/text/Muted';
import { useActor } from '../../data/session/actor';
import { useT } from '../../i18n/translate';

/**
 * Whose work the file will hold, and which columns this person's role leaves out of it.
 * @param {{ scope: SheetScope, ofList: boolean }} props
 */
export function ExportCoverage({ scope, ofList }) {
  const t = useT();
  const actor = useActor();
  const limits = [
    !ofList && exportsOwnOnly(actor, scope) && t(`finance.export.ownOnlyBecause.${scope}`),
    !can(actor, 'case.view_parties') && t('finance.export.withoutParties'),
    !isOfMoney(scope) && !canSeeAmountDue(actor) && t('finance.export.withoutAmounts'),
  ].filter(Boolean);
  if (limits.length === 0) return ofList ? null : <Muted>{t('finance.export.coversAll')}</Muted>;
  return (
    <Callout tone="warning" title={t('finance.export.partial')}>
      {limits.join(' ')}
    </Callout>
  );
}
