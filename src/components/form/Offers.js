import sortBy from 'lodash/sortBy.js';
import { StyleSheet, View } from 'react-native';
import { matchesWords, nameKey, searchText, searchWords } from '../../../domain/text.js';
import { FilterChip } from '../lists/Filters';
import { space } from '../theme/theme';

const OFFERED = 3;

/**
 * Under a field, the names already in use that match what is typed, so that one court or client
 * does not end up under three spellings.
 * @param {{ typed: string, names: string[], onPick: (name: string) => void }} props
 */
export function Offers({ typed, names, onPick }) {
  const words = searchWords(typed);
  if (names.includes(typed) || (words.length === 0 && names.length > OFFERED)) return null;
  const matches = names.filter((name) => matchesWords(searchText([name]), words));
  if (matches.length === 0) return null;
  const key = nameKey(typed);
  return (
    <View style={styles.offers}>
      {sortBy(matches, (name) => nameKey(name) !== key)
        .slice(0, OFFERED)
        .map((name) => (
          <FilterChip key={name} label={name} onPress={() => onPick(name)} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.xs },
});
