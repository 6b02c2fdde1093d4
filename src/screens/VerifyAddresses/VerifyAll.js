/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Muted } from '../../components/text/Muted';
import { useVerifyAll } from '../../data/queries/verify-addresses';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * @param {object} props
 * @param {Case[]} props.cases Those not looked at yet.
 * @param {number} props.verified
 * @param {number} props.doubtful
 * @param {(id: string, verified: boolean) => void} props.onLookedAt
 * @param {() => void} props.onOneByOne
 */
export function VerifyAll({ cases, verified, doubtful, onLookedAt, onOneByOne }) {
  const t = useT();
  const { number } = useFormat();
  const { isRunning, isWaiting, failure, stop, resume } = useVerifyAll(cases, onLookedAt);
  const done = verified + doubtful;
  const total = done + cases.length;
  const progress = t('cases.verify.progress', { done: number(done), total: number(total) });

  return (
    <Screen
      title={t('cases.verify.title')}
      stage={isRunning ? 'running' : 'stopped'}
      mainAction={!isRunning && { label: t('cases.verify.resume'), onPress: resume }}
      secondaryAction={
        isRunning
          ? { label: t('cases.verify.stop'), onPress: stop }
          : { label: t('cases.verify.start'), onPress: onOneByOne }
      }
    >
      <Section padded>
        <Text variant="headlineSmall">{progress}</Text>
        <View style={styles.bar}>
          <ProgressBar aria-label={progress} progress={done / total} />
        </View>
        <Text variant="bodyLarge">
          {t('cases.verify.soFar', { verified: number(verified), doubtful: number(doubtful) })}
        </Text>
        <Muted>{t('cases.verify.rule')}</Muted>
      </Section>
      {isRunning && isWaiting && <Callout>{t('cases.verify.waiting')}</Callout>}
      <ErrorCallout error={failure} />
      {!isRunning && <Callout tone="neutral">{t('cases.verify.stopped')}</Callout>}
      <Muted variant="bodySmall">{t('cases.address.attribution')}</Muted>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { height: 4 } });
