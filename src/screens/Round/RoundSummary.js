/** @import { Stop } from '../../../domain/rounds/round.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isDone, lengthOf, positionsOf } from '../../../domain/rounds/round.js';
import { Sketch } from '../../components/rounds/Sketch';
import { Muted } from '../../components/text/Muted';
import { limitedGrowth, space } from '../../components/theme/theme';
import { useKeptDocuments } from '../../data/queries/attachments';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ stops: Stop[], next: Stop | undefined }} props */
export function RoundSummary({ stops, next }) {
  const t = useT();
  const format = useFormat();
  const { list, uris } = useKeptDocuments();
  const toDo = stops.filter((stop) => !isDone(stop));
  const count = stops.length;
  const done = count - toDo.length;
  const points = positionsOf(stops);

  const metres = Math.round(lengthOf(stops) / 10) * 10;
  const distance =
    metres < 1000
      ? t('round.metres', { distance: format.number(metres) })
      : t('round.kilometres', { distance: format.number(Math.round(metres / 100) / 10) });
  const doors = t('round.doors', { count });

  const caseIds = new Set(toDo.flatMap(({ left }) => left.map(({ caseId }) => caseId)));
  const documents = list.items.filter(({ caseId, visitId }) => !visitId && caseIds.has(caseId));
  const ready = documents.filter(({ id }) => uris.has(id)).length;

  return (
    <View style={styles.summary} testID="round-summary">
      <View style={styles.words}>
        <Text variant="titleLarge" role="heading" aria-level={2} {...limitedGrowth}>
          {points.length > 1 ? `${doors} · ${distance.replace(' ', '\u00a0')}` : doors}
        </Text>
        <Text variant="bodyMedium">
          {next ? t('round.done', { done, count }) : t('round.allDone')}
        </Text>
        {documents.length > 0 && (
          <Text variant="bodyMedium">
            {t('round.documents.readyCount', { ready, count: documents.length })}
          </Text>
        )}
        <Muted variant="bodySmall">{t('round.straightLines')}</Muted>
      </View>
      {points.length > 1 && (
        <Sketch
          joined
          label={t('round.sketch')}
          side={128}
          points={points}
          strong={positionsOf(toDo)}
          ringed={next?.position}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 2 },
});
