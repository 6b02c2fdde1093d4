/** @import { Language } from '../../../domain/fields.js' */
import { LANGUAGES } from '../../../domain/fields.js';
import { chooseLanguage, languageNames, useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { Segments } from './Segments';

const options = LANGUAGES.map((value) => ({ value, label: languageNames[value] }));

/** @param {{ onChange?: (language: Language) => unknown }} props */
export function LanguageSwitch({ onChange }) {
  const t = useT();
  const language = useLanguage();
  return (
    <Segments
      label={t('common.language')}
      options={options}
      value={language}
      onChange={(chosen) => {
        chooseLanguage(chosen);
        onChange?.(chosen);
      }}
    />
  );
}
