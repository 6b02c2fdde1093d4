/** @import { CaseForm } from './useCaseForm' */
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { matchesWords, searchText, searchWords } from '../../../domain/text.js';
import { FilterChip } from '../../components/lists/Filters';
import { TextField } from '../../components/form/TextField';
import { space } from '../../components/theme/theme';
import { useCourts } from '../../data/queries/cases';
import { useT } from '../../i18n/translate';

const OFFERED = 3;

/**
 * Offers the courts already in use, so that one court does not end up under three spellings.
 * @param {{ form: CaseForm['form'] }} props
 */
export function CourtField({ form }) {
  const t = useT();
  const courts = useCourts();
  const typed = useWatch({ control: form.control, name: 'court' });
  const words = searchWords(typed);
  const isOpen = !courts.includes(typed) && (words.length > 0 || courts.length <= OFFERED);
  const offers = isOpen ? courts.filter((court) => matchesWords(searchText([court]), words)) : [];
  return (
    <View>
      <TextField control={form.control} name="court" label={t('cases.field.court')} />
      <View style={offers.length > 0 && styles.offers}>
        {offers.slice(0, OFFERED).map((court) => (
          <FilterChip
            key={court}
            label={court}
            onPress={() => form.setValue('court', court, { shouldValidate: true })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.xs },
});
