import { mdiClose, mdiMagnify } from '@mdi/js';
import { memo, useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { LIMITS } from '../../../domain/limits.js';
import { useT } from '../../i18n/translate';
import { IconAction } from '../controls/ActionButton';
import { Glyph } from '../text/bare';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';

const PAUSE_MS = 250;

/**
 * Looks like Paper's outlined text box, which takes longer to draw than a search takes.
 * @param {{ label: string, text: string, onType: (text: string) => void, onFinish: (text: string) => void }} props
 */
function PlainField({ label, text, onType, onFinish }) {
  const t = useT();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={text}
        onChangeText={onType}
        onSubmitEditing={() => onFinish(text)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LIMITS.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, text !== '' && styles.beforeButton, focused && styles.focused]}
      />
      <View style={styles.lens}>
        <Glyph path={mdiMagnify} size={22} color={colors.onSurfaceVariant} />
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <IconAction
            icon={mdiClose}
            label={t('common.clearSearch')}
            onPress={() => onFinish('')}
          />
        </View>
      )}
    </View>
  );
}

const Field = memo(PlainField);

/**
 * Reports what was typed once the typing pauses.
 * @param {{ label: string, value: string, onChange: (text: string) => void }} props
 */
export function SearchBox({ label, value, onChange }) {
  const [typing, setTyping] = useState(/** @type {string | null} */ (null));
  const text = typing ?? value;

  const report = useLatestCallback((/** @type {string} */ finished) => {
    onChange(finished);
    setTyping(null);
  });

  useEffect(() => {
    if (typing === null) return undefined;
    const timer = setTimeout(() => report(typing), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing, report]);

  return <Field label={label} text={text} onType={setTyping} onFinish={report} />;
}

const useStyles = themedStyles(({ colors, fonts }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: touchTarget,
    paddingLeft: 44,
    paddingRight: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: fonts.bodyLarge.fontFamily,
    fontSize: fonts.bodyLarge.fontSize,
  },
  beforeButton: { paddingRight: touchTarget },
  focused: {
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
