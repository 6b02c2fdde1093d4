/** @import { ComponentProps } from 'react' */
/** @import { StyleProp, ViewStyle } from 'react-native' */
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { ClearOfMessages } from './messages';
import { ScreenChrome } from './ScreenChrome';
import { useAppTheme } from '../theme/theme';

const TAB_BAR_HEIGHT = 80;

/**
 * The band that holds a screen's buttons, clear of the home bar or the tabs.
 * @param {ComponentProps<typeof ActionBar> & { column: StyleProp<ViewStyle> }} props
 */
export function ScreenFoot({ column, ...buttons }) {
  const { colors } = useAppTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  const { aboveTabs } = useContext(ScreenChrome);
  const band = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: 1,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveTabs ? 0 : bottom,
  };
  return (
    <ClearOfMessages below={aboveTabs ? TAB_BAR_HEIGHT + bottom : 0} style={band}>
      <View style={column}>
        <ActionBar {...buttons} />
      </View>
    </ClearOfMessages>
  );
}
