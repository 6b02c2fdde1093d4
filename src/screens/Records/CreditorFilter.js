/** @import { CaseFilter } from '../../../domain/cases/case-schemas.js' */
import { mdiChevronDown, mdiFilterVariant } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { Row } from '../../components/layout/Row';
import { Loading } from '../../components/layout/States';
import { FilterChip, RemovableChip } from '../../components/lists/Filters';
import { SearchBox } from '../../components/lists/SearchBox';
import { hasMouse } from '../../components/keyboard/pointer';
import { useCreditorNames } from '../../data/queries/creditors';
import { useT } from '../../i18n/translate';

const SHOWN = 30;

/** @typedef {(changes: Partial<CaseFilter>) => void} ChangeFilter */

/**
 * A client mostly asks which files are not served, so each name has a short cut to those.
 * @param {{ onChoose: ChangeFilter, onDismiss: () => void }} props
 */
function CreditorDialog({ onChoose, onDismiss }) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const { names, isPending } = useCreditorNames(typed);
  /** @param {Partial<CaseFilter>} changes */
  const choosing = (changes) => () => {
    onDismiss();
    onChoose(changes);
  };
  return (
    <AppDialog
      rows
      title={t('tasks.creditor')}
      header={
        <SearchBox
          label={t('lists.findCreditor')}
          value={typed}
          onChange={setTyped}
          autoFocus={hasMouse}
        />
      }
      onDismiss={onDismiss}
    >
      {names.slice(0, SHOWN).map((creditor) => (
        <View key={creditor} style={styles.line}>
          <View style={styles.name}>
            <Row title={creditor} trailing={null} onPress={choosing({ creditor })} />
          </View>
          <ActionButton
            label={t('lists.unservedOnly')}
            icon={mdiFilterVariant}
            accessibilityLabel={t('lists.unservedOf', { name: creditor })}
            style={styles.shortCut}
            onPress={choosing({ creditor, lastOutcome: 'unserved' })}
          />
        </View>
      ))}
      {names.length === 0 &&
        (isPending ? <Loading /> : <Row description={t('lists.noCreditor')} />)}
      {names.length > SHOWN && <Row description={t('lists.moreCreditors')} />}
    </AppDialog>
  );
}

/** @param {{ creditor: string | undefined, onChange: ChangeFilter }} props */
export function CreditorFilter({ creditor, onChange }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  if (creditor) {
    return <RemovableChip label={creditor} onRemove={() => onChange({ creditor: undefined })} />;
  }
  return (
    <>
      <FilterChip label={t('tasks.creditor')} icon={mdiChevronDown} onPress={() => setOpen(true)} />
      {open && <CreditorDialog onChoose={onChange} onDismiss={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  shortCut: { marginLeft: 'auto' },
});
