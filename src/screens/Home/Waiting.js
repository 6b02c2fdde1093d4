/** @import { Overview } from '../../../domain/overview-schemas.js' */
import {
  mdiChevronRight,
  mdiFolderClockOutline,
  mdiInboxOutline,
  mdiMapMarkerQuestionOutline,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { Icon, Text } from 'react-native-paper';
import { CASE_FIGURES } from '../../../domain/overview.js';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useAppTheme } from '../../components/theme/theme';
import { useCan } from '../../data/session/actor';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

const QUEUES = /** @type {const} */ ([
  ['casesWithoutTask', mdiFolderClockOutline, 'Records', CASE_FIGURES.casesWithoutTask],
  ['addressesToVerify', mdiMapMarkerQuestionOutline, 'Records', CASE_FIGURES.addressesToVerify],
  ['heldRecords', mdiInboxOutline, 'HeldRecords', undefined],
]);

/**
 * What waits for this person's hand. Each figure opens the list that it counts.
 * @param {{ overview: Overview, has: Record<keyof Overview, boolean> }} props
 */
export function Waiting({ overview, has }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const opensCases = useCan('case.create');
  const queues = QUEUES.filter(([name]) => has[name]);
  if (queues.length === 0) return null;
  const newCase = {
    label: t('home.otherWork.CaseForm'),
    onPress: () => navigation.navigate('CaseForm'),
  };

  return (
    <Section title={t('home.waiting.title')} action={opensCases && newCase}>
      {queues.map(([name, icon, screen, filter]) => {
        const count = overview[name];
        const figure = count === undefined ? '–' : format.total(count);
        const title = t(`home.waiting.${name}`);
        const color = count ? colors.primary : colors.onSurfaceVariant;
        return (
          <Row
            key={name}
            icon={icon}
            title={title}
            accessibilityLabel={`${title}: ${figure}`}
            onPress={() => navigation.navigate(screen, filter)}
            trailing={
              <>
                <Text variant="titleLarge" style={{ color }}>
                  {figure}
                </Text>
                <Icon source={mdiChevronRight} size={20} color={colors.outline} />
              </>
            }
          />
        );
      })}
    </Section>
  );
}
