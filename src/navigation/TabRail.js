/** @import { NavigationState } from '@react-navigation/native' */
/** @import { ReactNode } from 'react' */
/** @import { Routes } from './routeTable' */
import { CommonActions, getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pressOnSpace } from '../components/keyboard/pressOnSpace';
import { ProductMark } from '../components/ProductMark';
import { mastheadTheme, radius, space, useAppTheme } from '../components/theme/theme';
import { useIsWide } from '../components/theme/useIsWide';
import { useT } from '../i18n/translate';
import { navigationRef } from './navigationRef';

const { onSurface, onSurfaceVariant, brass } = mastheadTheme.colors;

/**
 * Closes what lies over the tabs. Merging keeps the filters that the tab was left with.
 * @param {string} screen
 */
const openTab = (screen) =>
  navigationRef.dispatch(CommonActions.navigate('Tabs', { screen, merge: true }, { pop: true }));

/** @param {{ routes: Routes['tabs'], current: string }} props */
function TabRail({ routes, current }) {
  const t = useT();
  const { masthead } = useAppTheme().colors;
  const { top, left } = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: masthead, paddingTop: top, paddingLeft: left }}>
      <View style={styles.mark}>
        <ProductMark size={40} />
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {routes.map(({ name, tab }) => {
          const selected = name === current;
          return (
            <TouchableRipple
              key={name}
              role="tab"
              aria-selected={selected}
              theme={mastheadTheme}
              borderless
              onPress={() => openTab(name)}
              style={styles.tab}
              {...pressOnSpace(() => openTab(name))}
            >
              <View style={styles.content}>
                <View style={[styles.pill, selected && { backgroundColor: brass }]}>
                  <Icon
                    source={selected ? tab.activeIcon : tab.icon}
                    size={24}
                    color={selected ? masthead : onSurfaceVariant}
                  />
                </View>
                <Text
                  variant="labelMedium"
                  style={{ color: selected ? onSurface : onSurfaceVariant }}
                >
                  {t(tab.label)}
                </Text>
              </View>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

/**
 * The tab that the open pages were reached from. Home leads everywhere, and lies under whatever a
 * link or a reload opens, so a page over it marks its own tab.
 * @type {(routes: Routes, state: NavigationState) => string}
 */
function currentTab({ tabs, stack }, { routes: [tabsRoute, firstPage] }) {
  const [home] = tabs;
  const beneath = getFocusedRouteNameFromRoute(tabsRoute) ?? home.name;
  if (beneath !== home.name) return beneath;
  const section = stack.find(({ name }) => name === firstPage?.name)?.section;
  return (tabs.find(({ name }) => name === section) ?? home).name;
}

/**
 * On a wide screen, where width is plentiful and height is not, the tabs stand beside every page.
 * @param {{ routes: Routes, state: NavigationState, children: ReactNode }} props
 */
export function BesideRail({ routes, state, children }) {
  const isWide = useIsWide();
  return (
    <View style={styles.row}>
      {isWide && <TabRail routes={routes.tabs} current={currentTab(routes, state)} />}
      <View style={styles.pages}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pages: { flex: 1, overflow: 'hidden' },
  mark: { height: 60, alignItems: 'center', justifyContent: 'center' },
  tabs: { padding: space.sm, gap: space.xs },
  tab: { borderRadius: radius.control },
  content: { alignItems: 'center', padding: space.sm, gap: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: space.lg },
});
