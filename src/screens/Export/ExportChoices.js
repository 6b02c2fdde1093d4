/** @import { CsvDialect, ExportScope } from '../../../domain/exports/export-schemas.js' */
/** @import { Period } from '../../../domain/finance/periods.js' */
import { CSV_DIALECTS } from '../../../domain/exports/export-schemas.js';
import { ChoiceList } from '../../components/dialogs/ChoiceDialog';
import { PeriodField } from '../../components/finance/PeriodField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Section } from '../../components/layout/Section';
import { Segments } from '../../components/controls/Segments';
import { useT } from '../../i18n/translate';
import { ExportCoverage } from './ExportCoverage';

/** @typedef {Period & { scope: ExportScope, dialect: CsvDialect }} Choices */

/** @param {{ scopes: ExportScope[], value: Choices, periodProblem?: string, onChange: (change: Partial<Choices>) => void }} props */
export function ExportChoices({ scopes, value, periodProblem, onChange }) {
  const t = useT();
  return (
    <>
      <FieldFrame label={t('finance.export.content')}>
        <Segments
          label={t('finance.export.content')}
          options={scopes.map((scope) => ({ value: scope, label: t(`finance.scope.${scope}`) }))}
          value={value.scope}
          onChange={(scope) => onChange({ scope })}
        />
      </FieldFrame>
      <PeriodField
        value={value}
        onChange={onChange}
        error={periodProblem}
        hint={t(`finance.export.holds.${value.scope}`)}
      />
      <ExportCoverage scope={value.scope} />
      <FieldFrame label={t('finance.export.format')}>
        <Section>
          <ChoiceList
            label={t('finance.export.format')}
            options={CSV_DIALECTS.map((dialect) => ({
              value: dialect,
              label: t(`finance.export.${dialect}`),
              description: t(`finance.export.${dialect}Means`),
            }))}
            value={value.dialect}
            onChoose={(dialect) => onChange({ dialect })}
          />
        </Section>
      </FieldFrame>
    </>
  );
}
