/** @import { ReactNode } from 'react' */
/** @import { StyleProp, ViewStyle } from 'react-native' */
import { mdiArrowLeft } from '@mdi/js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../i18n/translate';
import { IconAction } from './ActionButton';
import { mastheadTheme, space, useAppTheme } from './theme/theme';

// With less room than this a word would break, so the actions move to a line of their own.
const titleRoom = 96;
const LONG_TITLE = 24;

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {ReactNode} [props.leading]
 * @param {() => void} [props.onBack]
 * @param {StyleProp<ViewStyle>} props.column Lines the title up with the page below.
 * @param {ReactNode} props.children The actions.
 */
export function Masthead({ title, subtitle, leading, onBack, column, children }) {
  const t = useT();
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const band = {
    backgroundColor: colors.masthead,
    borderBottomColor: colors.brass,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <ThemeProvider theme={mastheadTheme}>
      <View style={[styles.band, band]}>
        <View style={[column, styles.row, !onBack && styles.withoutBack]}>
          {onBack && <IconAction icon={mdiArrowLeft} label={t('common.back')} onPress={onBack} />}
          {leading}
          <View style={[styles.titles, { flexBasis: titleRoom * fontScale }]}>
            <Text
              variant="titleLarge"
              role="heading"
              numberOfLines={2}
              style={[styles.title, title.length > LONG_TITLE && styles.longTitle]}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="bodySmall" numberOfLines={1} style={styles.subtitle}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={styles.actions}>{children}</View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: space.xs,
  },
  withoutBack: { paddingLeft: space.lg },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  titles: { flexGrow: 1, paddingVertical: space.xs, paddingRight: space.xs },
  title: { lineHeight: 25 },
  longTitle: { fontSize: 17, lineHeight: 21 },
  subtitle: { color: mastheadTheme.colors.onSurfaceVariant },
});
