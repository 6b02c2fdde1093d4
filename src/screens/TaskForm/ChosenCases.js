/** @import { ReactNode } from 'react' */
/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { mdiFolderMultipleOutline, mdiFolderOutline } from '@mdi/js';
import { positionOf } from '../../../domain/tasks/check-in.js';
import { Callout } from '../../components/layout/Callout';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useT } from '../../i18n/translate';

const NAMED = 3;

/** @returns {(cases: Case[]) => string} */
export function useReferences() {
  const t = useT();
  return (cases) => {
    const references = cases
      .slice(0, NAMED)
      .map(({ reference }) => reference)
      .join(', ');
    const count = cases.length - NAMED;
    return count > 0 ? t('tasks.form.more', { references, count }) : references;
  };
}

/** @param {{ cases: Case[] }} props */
export function ChosenCases({ cases }) {
  const t = useT();
  const referencesOf = useReferences();
  const [{ reference, debtorName, address }] = cases;
  return (
    <Section>
      {cases.length === 1 ? (
        <Row
          icon={mdiFolderOutline}
          title={[reference, debtorName].filter(Boolean).join(' · ')}
          description={address.text}
        />
      ) : (
        <Row
          icon={mdiFolderMultipleOutline}
          title={t('tasks.form.cases', { count: cases.length })}
          description={referencesOf(cases)}
        />
      )}
    </Section>
  );
}

/**
 * The addresses at which a required check-in is impossible, or may fail.
 * @param {{ cases: Case[] }} props
 */
export function AddressWarnings({ cases }) {
  const t = useT();
  const referencesOf = useReferences();
  const unverified = cases.filter(({ address }) => !address.verified || !positionOf(address));
  const approximate = cases.filter(({ address }) => address.verified && address.approximate);

  /** @type {(kind: 'unverified' | 'approximate', concerned: Case[]) => ReactNode} */
  const warning = (kind, concerned) =>
    concerned.length > 0 && (
      <Callout tone="warning" title={cases.length > 1 ? referencesOf(concerned) : undefined}>
        {t(`tasks.form.${kind}`, { count: concerned.length })}
      </Callout>
    );

  return (
    <>
      {warning('unverified', unverified)}
      {warning('approximate', approximate)}
    </>
  );
}
