/** @import { Council } from '../../../domain/accounts/account-schemas.js' */
/** @import { RegionChoices } from '../../../domain/accounts/admin-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { councilInput } from '../../../domain/accounts/account-schemas.js';
import { LANGUAGES } from '../../../domain/fields.js';
import { SearchSelectField } from '../../components/form/SearchSelectField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/layout/Section';
import { useChangeCouncil, useCouncilSettings } from '../../data/queries/council';
import { languageNames, useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { FormScreen, patchOver } from './FormScreen';
import { LogoSetting } from './LogoSetting';
import { WhenLoaded } from './WhenLoaded';

const REGION_SETTINGS = /** @type {const} */ (['country', 'timeZone', 'currency']);

/** @param {{ council: Council, choices: RegionChoices }} props */
function CouncilForm({ council, choices }) {
  const t = useT();
  const change = useChangeCouncil();
  const { id, logoUrl, ...settings } = council;
  const saved = { ...settings, supportContact: settings.supportContact ?? '' };
  const form = useForm({ resolver: zodResolver(councilInput), defaultValues: saved });
  /** @param {keyof typeof settings} name */
  const field = (name) => ({
    control: form.control,
    name,
    label: t(`admin.council.${name}.label`),
    hint: t(`admin.council.${name}.hint`),
  });

  return (
    <FormScreen
      form={form}
      saved={saved}
      describe={(name) => [
        field(name).label,
        name === 'language' ? languageNames[saved.language] : saved[name],
      ]}
      title={t('admin.council.title')}
      submitLabel={t('common.save')}
      onSubmit={async (_values, edited) => {
        await change.mutateAsync(patchOver(edited, council));
        return t('common.saved');
      }}
    >
      <LogoSetting />
      <Section padded>
        <TextField {...field('name')} />
        <TextField {...field('supportContact')} autoCapitalize="none" />
      </Section>
      <Section padded title={t('admin.council.region')}>
        {REGION_SETTINGS.map((name) => (
          <SearchSelectField key={name} {...field(name)} options={choices[name]} />
        ))}
        <SelectField
          {...field('language')}
          options={LANGUAGES.map((value) => ({ value, label: languageNames[value] }))}
        />
      </Section>
    </FormScreen>
  );
}

export function CouncilSettingsScreen() {
  const t = useT();
  return (
    <WhenLoaded title={t('admin.council.title')} query={useCouncilSettings(useLanguage())}>
      {(settings) => <CouncilForm {...settings} />}
    </WhenLoaded>
  );
}
