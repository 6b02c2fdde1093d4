/** @import { ReactNode } from 'react' */
/** @import { Tone } from '../../components/theme/theme' */
/** @import { Check } from '../../components/timeline/useCheckWords' */
import {
  mdiCrosshairsGps,
  mdiDoor,
  mdiHistory,
  mdiHomeOutline,
  mdiLightbulbOutline,
  mdiMapMarkerRadiusOutline,
  mdiMapMarkerRemoveOutline,
  mdiShieldLockOutline,
} from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Muted } from '../../components/text/Muted';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { limitedGrowth, space, useAppTheme } from '../../components/theme/theme';
import { useCheckWords } from '../../components/timeline/useCheckWords';
import { useT } from '../../i18n/translate';

/** @param {{ icon: string, tone: Tone, title: string, children: ReactNode }} props */
function Headline({ icon, tone, title, children }) {
  const { text, ground } = useAppTheme().tones[tone];
  return (
    <View style={styles.headline} aria-live="polite">
      <View style={[styles.disc, { backgroundColor: ground }]}>
        <Icon source={icon} size={40} color={text} />
      </View>
      <Text
        variant="headlineSmall"
        role="heading"
        aria-level={2}
        {...limitedGrowth}
        style={styles.centred}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/**
 * Why the position is needed and what becomes of it, before the system asks for permission.
 * @param {{ address: string, isLocating: boolean }} props
 */
export function Explanation({ address, isLocating }) {
  const t = useT();
  return (
    <>
      <Headline
        icon={mdiMapMarkerRadiusOutline}
        tone="info"
        title={t(isLocating ? 'tasks.checkIn.locating' : 'tasks.checkIn.why')}
      >
        <Muted variant="bodyLarge" style={styles.centred}>
          {t(isLocating ? 'tasks.checkIn.locatingHint' : 'tasks.checkIn.because')}
        </Muted>
      </Headline>
      <Section>
        <Row icon={mdiHomeOutline} title={address} />
        <Row icon={mdiCrosshairsGps} description={t('tasks.checkIn.once')} />
        <Row icon={mdiShieldLockOutline} description={t('tasks.checkIn.shared')} />
      </Section>
    </>
  );
}

/** @param {{ address: string, check: Pick<Check, 'distanceM' | 'accuracyM'> & { failure: NonNullable<Check['failure']> } }} props */
export function FailedCheck({ address, check }) {
  const t = useT();
  const { figures } = useCheckWords();
  return (
    <>
      <Headline icon={mdiMapMarkerRemoveOutline} tone="danger" title={t('tasks.check.failed')}>
        <Text variant="titleMedium" style={styles.centred}>
          {figures(check)}
        </Text>
        <Muted variant="bodyLarge" style={styles.centred}>
          {t(`tasks.check.failure.${check.failure}`)}
        </Muted>
      </Headline>
      <Section>
        <Row icon={mdiHomeOutline} title={address} />
        <Row icon={mdiLightbulbOutline} description={t(`tasks.checkIn.advice.${check.failure}`)} />
        <Row icon={mdiDoor} description={t('door.stillRecord')} />
        <Row icon={mdiHistory} description={t('tasks.checkIn.kept')} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg },
  disc: { padding: space.xl, borderRadius: 44, marginBottom: space.sm },
  centred: { textAlign: 'center', maxWidth: 420 },
});
