/** @import { AgentFigures } from '../../../domain/overview-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { AGENT_FIGURES } from '../../../domain/overview.js';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Muted } from '../../components/text/Muted';
import { radius, space, touchTarget, useAppTheme } from '../../components/theme/theme';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

const SHOWN_AT_FIRST = 8;
const FIGURES = /** @type {(keyof typeof AGENT_FIGURES)[]} */ (Object.keys(AGENT_FIGURES));

/**
 * With large text or in a narrow window, the figures go under the name.
 * @param {{ name?: string, children: import('react').ReactNode }} props
 */
function Line({ name, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.name, { flexBasis: 92 * fontScale }]}>
        {name && (
          <Text variant="bodyLarge" style={styles.nameText}>
            {name}
          </Text>
        )}
      </View>
      <View style={[styles.figures, { flexBasis: 228 * fontScale }]}>{children}</View>
    </View>
  );
}

/** @param {{ agent: AgentFigures }} props */
function AgentLine({ agent }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { colors, tones } = useAppTheme();
  const name = format.person(agent);
  const plain = { text: colors.primary, ground: undefined };
  const looks = { open: plain, overdue: tones.danger, blocked: tones.warning, doneThisWeek: plain };

  return (
    <Line name={name}>
      {FIGURES.map((figure) => {
        const count = format.number(agent[figure]);
        const look =
          agent[figure] > 0 ? looks[figure] : { ...plain, text: colors.onSurfaceVariant };
        const filter = { ...AGENT_FIGURES[figure], scope: 'office', assigneeId: agent.id };
        return (
          <TouchableRipple
            key={figure}
            role="button"
            aria-label={`${name}, ${count} ${t(`home.agents.${figure}`)}`}
            onPress={() => navigation.navigate('Tasks', filter)}
            style={styles.cell}
          >
            <Text
              variant={agent[figure] > 0 ? 'titleMedium' : 'bodyLarge'}
              style={[styles.count, { color: look.text, backgroundColor: look.ground }]}
            >
              {count}
            </Text>
          </TouchableRipple>
        );
      })}
    </Line>
  );
}

/**
 * Whoever is most late comes first. Each figure opens the list that it counts.
 * @param {{ agents: AgentFigures[] }} props
 */
export function AgentTable({ agents }) {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? agents : agents.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('home.agents.title')}>
      {agents.length === 0 ? (
        <Row description={t('home.agents.none')} />
      ) : (
        // Each figure's button says its own column.
        <View aria-hidden>
          <Line>
            {FIGURES.map((figure) => (
              <Muted key={figure} variant="bodySmall" style={styles.heading}>
                {t(`home.agents.${figure}`)}
              </Muted>
            ))}
          </Line>
        </View>
      )}
      {shown.map((agent) => (
        <AgentLine key={agent.id} agent={agent} />
      ))}
      {shown.length < agents.length && (
        <Row
          description={t('home.agents.showAll', { count: agents.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingRight: space.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  nameText: { paddingLeft: space.lg, paddingVertical: space.sm },
  figures: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, textAlign: 'center', paddingVertical: space.sm },
  cell: { flex: 1, minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
  count: {
    minWidth: 32,
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
    textAlign: 'center',
  },
});
