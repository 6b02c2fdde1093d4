/** @import { Suggestion } from '../../../domain/cases/geocoder.js' */
import { mdiMapMarkerOutline, mdiPencilOutline, mdiRoadVariant } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { labelWith } from '../../../domain/cases/address-match.js';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { space } from '../../components/theme/theme';
import { useT } from '../../i18n/translate';

/**
 * @param {object} props
 * @param {Suggestion[]} props.suggestions
 * @param {boolean} props.searching
 * @param {(address: Suggestion) => void} props.onPick
 * @param {() => void} props.onKeep Keeps the address as typed, unverified.
 */
export function Suggestions({ suggestions, searching, onPick, onKeep }) {
  const t = useT();
  const nothingYet = searching ? (
    <Row
      leading={<ActivityIndicator size={22} aria-label={t('common.loading')} />}
      description={t('cases.address.searching')}
    />
  ) : (
    <Row description={t('cases.address.nothingFound')} />
  );
  return (
    <View style={styles.box} aria-live="polite">
      <Section>
        {suggestions.length === 0 && nothingYet}
        {suggestions.map((address, index) => (
          <Row
            key={`${index} ${address.text}`}
            icon={address.approximate ? mdiRoadVariant : mdiMapMarkerOutline}
            title={labelWith(address, address.postcode)}
            description={address.approximate ? t('cases.address.approximate') : null}
            trailing={null}
            onPress={() => onPick(address)}
          />
        ))}
        {suggestions.length > 0 && (
          <Row
            icon={mdiPencilOutline}
            title={t('cases.address.keepAsTyped')}
            trailing={null}
            onPress={onKeep}
          />
        )}
      </Section>
      <Muted variant="bodySmall">{t('cases.address.attribution')}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: space.xs } });
