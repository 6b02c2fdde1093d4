/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { positionOf } from '../../../domain/tasks/check-in.js';
import { SHARE_RULES } from '../../../domain/tasks/share-out.js';
import { Segments } from '../../components/controls/Segments';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Sketch } from '../../components/rounds/Sketch';
import { space } from '../../components/theme/theme';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

const SIDE = 104;

/** @param {Case[]} cases */
const positionsOf = (cases) => cases.flatMap(({ address }) => positionOf(address) ?? []);

/**
 * The choice of rule, and where each person's share lies among all the cases.
 * @param {object} props
 * @param {(typeof SHARE_RULES)[number]} props.rule
 * @param {(rule: (typeof SHARE_RULES)[number]) => void} props.onChange
 * @param {Case[]} props.cases
 * @param {{ assigneeId: string, caseIds: string[] }[]} props.shares
 * @param {{ id: string, fullName: string }[]} props.people
 */
export function SharePreview({ rule, onChange, cases, shares, people }) {
  const t = useT();
  const format = useFormat();
  const points = positionsOf(cases);
  const options = SHARE_RULES.map((value) => ({ value, label: t(`round.share.${value}`) }));
  return (
    <>
      <FieldFrame label={t('round.share.label')} hint={t(`round.share.${rule}Hint`)}>
        <Segments
          label={t('round.share.label')}
          options={options}
          value={rule}
          onChange={onChange}
        />
      </FieldFrame>
      {points.length > 0 && (
        <View style={styles.shares}>
          {shares.map(({ assigneeId, caseIds }) => {
            const name = format.person(people.find(({ id }) => id === assigneeId));
            const own = new Set(caseIds);
            return (
              <View key={assigneeId} style={styles.share} testID="share">
                <Sketch
                  label={t('round.share.sketch', { name })}
                  side={SIDE}
                  points={points}
                  strong={positionsOf(cases.filter(({ id }) => own.has(id)))}
                />
                <Text variant="bodySmall">{`${name} · ${format.number(own.size)}`}</Text>
              </View>
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shares: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  share: { width: SIDE, gap: space.xs },
});
