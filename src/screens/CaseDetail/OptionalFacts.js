/** @import { OptionalField } from '../../../domain/cases/case-fields.js' */
import { mdiPhoneOutline } from '@mdi/js';
import { Icon } from 'react-native-paper';
import { isPhone, OPTIONAL_FIELDS } from '../../../domain/cases/case-fields.js';
import { showMessage } from '../../components/layout/messages';
import { DetailRow } from '../../components/layout/Row';
import { useAppTheme } from '../../components/theme/theme';
import { dial } from '../../device/calls';
import { reportError } from '../../device/report-error.js';
import { useT } from '../../i18n/translate';

/** @param {{ name: OptionalField, value: string }} props */
function Fact({ name, value }) {
  const t = useT();
  const { colors } = useAppTheme();
  const calling = isPhone(name) && {
    accessibilityLabel: t('cases.call', { number: value }),
    trailing: <Icon source={mdiPhoneOutline} size={22} color={colors.primary} />,
    onPress: () =>
      dial(value).catch((error) => {
        reportError('calls.dial', error);
        showMessage(t('cases.callFailed'));
      }),
  };
  return (
    <DetailRow label={t(`cases.field.${name}`)} {...calling}>
      {value}
    </DetailRow>
  );
}

/**
 * A row for each optional field that is filled in and readable, to stand in a Section.
 * @param {Partial<Record<OptionalField, string | null>>} values
 */
export const optionalFacts = (values) =>
  OPTIONAL_FIELDS.flatMap((name) =>
    values[name] ? <Fact key={name} name={name} value={values[name]} /> : [],
  );
