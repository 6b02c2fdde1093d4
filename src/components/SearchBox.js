import { mdiClose, mdiMagnify } from '@mdi/js';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput } from 'react-native-paper';
import { LIMITS } from '../../domain/limits.js';
import { useT } from '../i18n/translate';
import { Input } from './form/Input';

const pauseMs = 250;

/**
 * Reports what was typed once the typing pauses.
 * @param {{ label: string, value: string, onChange: (text: string) => void }} props
 */
export function SearchBox({ label, value, onChange }) {
  const t = useT();
  const [typing, setTyping] = useState(/** @type {string | null} */ (null));
  const text = typing ?? value;

  /** @param {string} finished */
  function report(finished) {
    onChange(finished);
    setTyping(null);
  }

  const reportAfterPause = useEffectEvent(report);
  useEffect(() => {
    if (typing === null) return undefined;
    const timer = setTimeout(() => reportAfterPause(typing), pauseMs);
    return () => clearTimeout(timer);
  }, [typing]);

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={setTyping}
      onSubmitEditing={() => report(text)}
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
            onPress={() => report('')}
          />
        ) : null
      }
    />
  );
}
