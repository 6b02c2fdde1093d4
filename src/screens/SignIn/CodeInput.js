import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Text } from 'react-native-paper';
import { CODE_LENGTH } from '../../../domain/accounts/account-schemas.js';
import { FieldFrame } from '../../components/form/FieldFrame';
import { limitedGrowth, radius, space, useAppTheme } from '../../components/theme/theme';
import { useT } from '../../i18n/translate';

/** @param {{ code: string, onChange: (code: string) => void, onSubmit: () => void, autoFocus: boolean }} props */
export function CodeInput({ code, onChange, onSubmit, autoFocus }) {
  const t = useT();
  const { colors } = useAppTheme();
  const resting = { backgroundColor: colors.surface, borderColor: colors.outline };
  const focused = { borderColor: colors.primary, borderWidth: 2 };
  return (
    <FieldFrame label={t('signIn.code')}>
      <CodeField
        aria-label={t('signIn.code')}
        value={code}
        cellCount={CODE_LENGTH}
        // Leaves room for the spaces that come along when a code is pasted.
        maxLength={4 * CODE_LENGTH}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onSubmitEditing={onSubmit}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus={autoFocus}
        rootStyle={styles.cells}
        textInputStyle={styles.unseen}
        renderCell={({ index, symbol, isFocused }) => (
          <View key={index} aria-hidden style={[styles.cell, resting, isFocused && focused]}>
            <Text variant="headlineSmall" {...limitedGrowth}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  unseen: { color: 'transparent' },
  cells: { gap: space.sm },
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
