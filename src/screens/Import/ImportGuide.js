import { Text } from 'react-native-paper';
import { IMPORT_FIELDS } from '../../../domain/imports/import-schemas.js';
import { LIMITS } from '../../../domain/limits.js';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

export function ImportGuide() {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Text variant="bodyLarge">{t('imports.guide.intro')}</Text>
      <Section title={t('imports.guide.columns')}>
        {IMPORT_FIELDS.map((field) => (
          <Row
            key={field}
            title={t(`imports.fields.${field}`)}
            description={t(`imports.guide.${field}`)}
          />
        ))}
      </Section>
      <Muted>{t('imports.guide.limits', { rows: format.number(LIMITS.importRows) })}</Muted>
    </>
  );
}
