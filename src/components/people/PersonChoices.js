/** @import { Colleague } from '../../../domain/accounts/account-schemas.js' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { matchesWords, searchText, searchWords } from '../../../domain/text.js';
import { useT } from '../../i18n/translate';
import { ChoiceList } from '../dialogs/ChoiceDialog';
import { Muted } from '../text/Muted';
import { CheckboxRow } from '../layout/Row';
import { SearchBox } from '../lists/SearchBox';
import { space } from '../theme/theme';

const SEARCH_FROM = 9;

/**
 * Colleagues to choose from, each with their title and open load. A large office gets a search box.
 * @param {object} props
 * @param {string} props.label
 * @param {Colleague[]} props.people
 * @param {string[]} props.chosenIds
 * @param {(id: string) => void} props.onChoose With `several`, also when a tick is taken off.
 * @param {boolean} [props.several]
 * @param {(id: string) => string | undefined} [props.remark] Stands under a ticked name.
 */
export function PersonChoices({ label, people, chosenIds, onChoose, several, remark }) {
  const t = useT();
  const [query, setQuery] = useState('');
  const words = searchWords(query);

  /** @param {Colleague} person */
  function describe({ title, active, openTasks: count }) {
    if (active === false) return `${title} · ${t('tasks.people.left')}`;
    return count === null ? title : `${title} · ${t('tasks.people.load', { count })}`;
  }

  const options = people
    .filter(({ fullName, title }) => matchesWords(searchText([fullName, title]), words))
    .map((person) => ({ value: person.id, label: person.fullName, description: describe(person) }));

  return (
    <View>
      {people.length >= SEARCH_FROM && (
        <View style={styles.inset}>
          <SearchBox label={t('tasks.people.search')} value={query} onChange={setQuery} />
        </View>
      )}
      {options.length === 0 && <Muted style={styles.inset}>{t('tasks.people.nobody')}</Muted>}
      {several ? (
        <View role="group" aria-label={label}>
          {options.map(({ value, label: name, description }) => (
            <CheckboxRow
              key={value}
              title={name}
              description={description}
              checked={chosenIds.includes(value)}
              onChange={() => onChoose(value)}
            >
              {remark?.(value) ? <Text variant="labelLarge">{remark(value)}</Text> : null}
            </CheckboxRow>
          ))}
        </View>
      ) : (
        <ChoiceList label={label} options={options} value={chosenIds[0]} onChoose={onChoose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.lg, marginVertical: space.sm },
});
