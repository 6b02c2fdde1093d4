import { mdiLockOpenVariantOutline, mdiLockOutline } from '@mdi/js';
import { useState } from 'react';
import { canCloseBooks, isClosed } from '../../../domain/finance/books.js';
import { addDays } from '../../../domain/time.js';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useBooks } from '../../data/queries/finance';
import { useActor } from '../../data/session/actor';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { ClosingDialog } from './ClosingDialog';
import { ReopeningDialog } from './ReopeningDialog';

/** How far the books are closed, with the means to close further or reopen. */
export function Books() {
  const t = useT();
  const format = useFormat();
  const mayClose = canCloseBooks(useActor());
  const yesterday = addDays(useToday(), -1);
  const books = useBooks().data;
  const closedThrough = books?.closedThrough ?? null;
  const [closing, setClosing] = useState(false);
  const [reopening, setReopening] = useState(/** @type {string | null} */ (null));
  const close = { label: t('finance.books.close'), onPress: () => setClosing(true) };

  return (
    <>
      {books && (
        <Section
          title={t('finance.books.title')}
          action={mayClose && !isClosed(yesterday, closedThrough) && close}
        >
          {closedThrough ? (
            <Row
              icon={mdiLockOutline}
              title={t('finance.books.closed', { day: format.date(closedThrough) })}
              description={t('finance.books.closedMeans')}
            />
          ) : (
            <Row
              icon={mdiLockOpenVariantOutline}
              title={t('finance.books.open')}
              description={mayClose ? t('finance.books.openMeans') : null}
            />
          )}
          {closedThrough && mayClose && (
            <Row
              icon={mdiLockOpenVariantOutline}
              title={t('finance.books.reopen')}
              onPress={() => setReopening(closedThrough)}
            />
          )}
        </Section>
      )}
      {closing && (
        <ClosingDialog closedThrough={closedThrough} onDismiss={() => setClosing(false)} />
      )}
      {reopening && (
        <ReopeningDialog closedThrough={reopening} onDismiss={() => setReopening(null)} />
      )}
    </>
  );
}
