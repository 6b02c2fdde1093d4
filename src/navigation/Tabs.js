/** @import { ReactElement } from 'react' */
/** @import { Routes } from './routeTable' */
import { createMaterialBottomTabNavigator } from '@react-navigation/material-bottom-tabs';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from 'react-native-paper';
import { ScreenChrome } from '../components/layout/ScreenChrome';
import { useAppTheme } from '../components/theme/theme';
import { useIsWide } from '../components/theme/useIsWide';
import { useT } from '../i18n/translate';
import { CrashBoundary } from './CrashBoundary';
import { ProfileButton } from './ProfileButton';
import { NotificationBell } from './NotificationBell';
import { SyncBanner } from './SyncBanner';
import { TabLabel } from './TabLabel';

const Tab = createMaterialBottomTabNavigator();

const besideRail = {
  banner: <SyncBanner />,
  actions: (
    <>
      <NotificationBell />
      <ProfileButton />
    </>
  ),
};

const aboveBar = { ...besideRail, aboveTabs: true };

/** @param {{ children: ReactElement }} props */
const withBoundary = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

/** @param {{ routes: Routes['tabs'] }} props */
export function Tabs({ routes }) {
  const t = useT();
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const tabWidth = useWindowDimensions().width / routes.length;
  const labels = Object.fromEntries(routes.map(({ name, tab }) => [name, t(tab.label)]));
  return (
    <ScreenChrome value={isWide ? besideRail : aboveBar}>
      <Tab.Navigator
        renderLabel={(
          /** @type {{ route: { name: string }, color: string }} */ { route, color },
        ) => <TabLabel label={labels[route.name]} color={color} width={tabWidth} />}
        activeColor={colors.onSurface}
        inactiveColor={colors.onSurfaceVariant}
        activeIndicatorStyle={{ backgroundColor: colors.tertiaryContainer, maxWidth: tabWidth }}
        barStyle={isWide ? styles.hidden : { backgroundColor: colors.surface }}
      >
        {routes.map(({ name, screen, tab }) => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={screen}
            layout={withBoundary}
            options={{
              title: labels[name],
              tabBarAccessibilityLabel: labels[name],
              tabBarTestID: `tab-${name}`,
              tabBarIcon: (
                /** @type {{ focused: boolean, color: string }} */ { focused, color },
              ) => <Icon source={focused ? tab.activeIcon : tab.icon} size={24} color={color} />,
            }}
          />
        ))}
      </Tab.Navigator>
    </ScreenChrome>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
