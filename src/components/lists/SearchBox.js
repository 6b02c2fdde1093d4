import { mdiClose, mdiMagnify } from '@mdi/js';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { LIMITS } from '../../../domain/limits.js';
import { useT } from '../../i18n/translate';
import { IconAction } from '../controls/ActionButton';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';

const PAUSE_MS = 250;

/**
 * Reports what was typed once the typing pauses.
 * @param {{ label: string, value: string, onChange: (text: string) => void, autoFocus?: boolean }} props
 */
export function SearchBox({ label, value, onChange, autoFocus }) {
  const t = useT();
  const { colors, fonts } = useAppTheme();
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(/** @type {string | null} */ (null));
  const text = typing ?? value;

  /** @param {string} finished */
  function report(finished) {
    onChange(finished);
    setTyping(null);
  }

  const onPause = useEffectEvent(report);
  useEffect(() => {
    if (typing === null) return undefined;
    const timer = setTimeout(() => onPause(typing), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  const themed = {
    borderColor: colors.outline,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: fonts.bodyLarge.fontFamily,
    fontSize: fonts.bodyLarge.fontSize,
  };
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={text}
        onChangeText={setTyping}
        onSubmitEditing={() => report(text)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LIMITS.search}
        autoCapitalize="none"
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          themed,
          text !== '' && styles.beforeButton,
          focused && styles.focused,
        ]}
      />
      <View style={styles.lens}>
        <Icon source={mdiMagnify} size={22} color={colors.onSurfaceVariant} />
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <IconAction icon={mdiClose} label={t('common.clearSearch')} onPress={() => report('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: touchTarget,
    paddingLeft: 44,
    paddingRight: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  beforeButton: { paddingRight: touchTarget },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
