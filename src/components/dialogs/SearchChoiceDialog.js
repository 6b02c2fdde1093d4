/** @import { Option } from './ChoiceDialog' */
import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { matchesWords, searchText, searchWords } from '../../../domain/text.js';
import { useT } from '../../i18n/translate';
import { AppDialog } from './AppDialog';
import { ChoiceList } from './ChoiceDialog';
import { Row } from '../layout/Row';
import { SearchBox } from '../lists/SearchBox';

const SHOWN = 40;

/**
 * One choice among hundreds, the current one first. Open while it is mounted.
 * @param {object} props
 * @param {string} props.title
 * @param {Option<string>[]} props.options
 * @param {unknown} props.value
 * @param {(value: string) => void} props.onChoose
 * @param {() => void} props.onDismiss
 */
export function SearchChoiceDialog({ options, value, onChoose, ...dialog }) {
  const t = useT();
  const [query, setQuery] = useState('');
  const words = searchWords(query);
  const matches = options.filter(({ label, description }) =>
    matchesWords(searchText([label, description]), words),
  );
  const search = <SearchBox label={t('admin.search')} value={query} onChange={setQuery} />;
  return (
    <AppDialog rows header={search} {...dialog}>
      <ChoiceList
        label={dialog.title}
        options={sortBy(matches, (option) => option.value !== value).slice(0, SHOWN)}
        value={value}
        onChoose={(chosen) => {
          dialog.onDismiss();
          onChoose(chosen);
        }}
      />
      {matches.length === 0 && <Row description={t('admin.noMatch')} />}
      {matches.length > SHOWN && <Row description={t('admin.searchForMore')} />}
    </AppDialog>
  );
}
