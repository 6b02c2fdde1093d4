import { mdiClose, mdiMagnify } from '@mdi/js';
import { memo, useEffect, useState } from 'react';
import { TextInput } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { LIMITS } from '../../domain/limits.js';
import { useT } from '../i18n/translate';
import { Input } from './form/Input';

const pauseMs = 250;

/** @param {{ label: string, text: string, onType: (text: string) => void, onFinish: (text: string) => void }} props */
function PlainBox({ label, text, onType, onFinish }) {
  const t = useT();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={onType}
      onSubmitEditing={() => onFinish(text)}
      maxLength={LIMITS.search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leadingIcon={mdiMagnify}
      right={
        text ? (
          <TextInput.Icon
            icon={mdiClose}
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => onFinish('')}
          />
        ) : null
      }
    />
  );
}

// Paper's text box takes longer to redraw than a search takes.
const Box = memo(PlainBox);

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
    const timer = setTimeout(() => report(typing), pauseMs);
    return () => clearTimeout(timer);
  }, [typing, report]);

  return <Box label={label} text={text} onType={setTyping} onFinish={report} />;
}
