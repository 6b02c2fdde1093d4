/** @import { Encoding, ImportPreview } from '../../../domain/imports/import-schemas.js' */
import { useState } from 'react';
import { GUESSED_ENCODINGS } from '../../../domain/imports/import-schemas.js';
import { ChoiceDialog } from '../../components/dialogs/ChoiceDialog';
import { Callout } from '../../components/layout/Callout';
import { useT } from '../../i18n/translate';

/** @param {{ preview: ImportPreview, onChoose: (encoding: Encoding) => void }} props */
export function EncodingGuess({ preview: { encoding, accentedValues }, onChoose }) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const options = GUESSED_ENCODINGS.map((value) => ({
    value,
    label: t(`imports.encoding.names.${value}`),
  }));
  const name = options.find(({ value }) => value === encoding)?.label;
  return (
    <>
      <Callout
        title={t('imports.encoding.question')}
        action={{ label: t('imports.encoding.change'), onPress: () => setChoosing(true) }}
      >
        {[...accentedValues, t('imports.encoding.guess', { name })].join('\n')}
      </Callout>
      {choosing && (
        <ChoiceDialog
          title={t('imports.encoding.title')}
          options={options}
          value={encoding}
          onChoose={onChoose}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </>
  );
}
