import { StyleSheet, View } from 'react-native';
import { useErrorText, useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { Callout } from '../layout/Callout';
import { space } from '../theme/theme';

/**
 * Asks which of two values stays, when a colleague has saved a field that is being edited.
 * @param {{ label: string, theirs: string | null | undefined, keepMine: () => void, takeTheirs: () => void }} props
 */
export function ClashCallout({ label, theirs, keepMine, takeTheirs }) {
  const t = useT();
  const errorText = useErrorText();
  const params = { field: label, value: theirs };
  return (
    <View>
      <Callout tone="warning" title={errorText('conflict')}>
        {t(theirs ? 'common.clash.theirs' : 'common.clash.cleared', params)}
      </Callout>
      <View style={styles.choices}>
        <ActionButton
          mode="outlined"
          style={styles.choice}
          label={t('common.clash.takeTheirs')}
          onPress={takeTheirs}
        />
        <ActionButton
          mode="outlined"
          style={styles.choice}
          label={t('common.clash.keepMine')}
          onPress={keepMine}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  choice: { flexGrow: 1 },
});
