/** @import { TaskCounts as Counts } from '../../../domain/tasks/task-schemas.js' */
/** @import { Scope } from '../../components/lists/ScopeSwitch' */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Muted } from '../../components/text/Muted';
import { Section } from '../../components/layout/Section';
import { space, touchTarget, useAppTheme } from '../../components/theme/theme';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

const filters = /** @type {const} */ (['open', 'overdue', 'today']);

/**
 * Each count opens the list that it counts.
 * @param {{ scope: Scope, counts?: Counts, slim: boolean }} props `slim` leaves the page to other work
 */
export function TaskCounts({ scope, counts, slim }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const rule = { borderLeftWidth: 1, borderLeftColor: colors.outlineVariant };

  return (
    <Section>
      <View style={styles.row}>
        {filters.map((due, index) => {
          const label = t(`home.counts.${due}`);
          const figure = counts ? format.number(counts[due]) : '–';
          const alarming = due === 'overdue' && Boolean(counts?.overdue);
          return (
            <TouchableRipple
              key={due}
              role="button"
              aria-label={`${figure} ${label}`}
              onPress={() => navigation.navigate('Tasks', { due, scope })}
              style={[styles.count, slim && styles.slim, index > 0 && rule]}
            >
              {slim ? (
                <Muted>{`${figure} ${label}`}</Muted>
              ) : (
                <View>
                  <Text
                    variant={figure.length > 4 ? 'titleLarge' : 'displaySmall'}
                    style={[styles.figure, { color: alarming ? colors.error : colors.primary }]}
                  >
                    {figure}
                  </Text>
                  <Muted>{label}</Muted>
                </View>
              )}
            </TouchableRipple>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  count: {
    flexGrow: 1,
    minWidth: '30%',
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  slim: { minHeight: touchTarget, justifyContent: 'center' },
  figure: { lineHeight: 40 },
});
