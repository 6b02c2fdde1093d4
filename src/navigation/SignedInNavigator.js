/** @import { ReactElement } from 'react' */
import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import { clearMessage } from '../components/layout/messages';
import { ScreenChrome } from '../components/layout/ScreenChrome';
import { useMembership } from '../data/session/actor';
import { RegionContext } from '../i18n/format';
import { BackgroundWork } from './BackgroundWork';
import { CrashBoundary } from './CrashBoundary';
import { guardTaps } from './guardTaps';
import { linkingFor, openingState, releaseHeldLinks } from './links';
import { navigationRef } from './navigationRef';
import { routesFor } from './routeTable';
import { SaveStateProvider } from './SaveStateProvider';
import { SyncBanner } from './SyncBanner';
import { BesideRail } from './TabRail';
import { Tabs } from './Tabs';
import { stackOptions, useContainerProps } from './useContainerProps';

const Stack = createStackNavigator();

/** @param {{ children: ReactElement }} props */
function StackChrome({ children }) {
  const navigation = useNavigation();
  const chrome = useMemo(
    () => ({ onBack: () => navigation.goBack(), banner: <SyncBanner /> }),
    [navigation],
  );
  return (
    <ScreenChrome value={chrome}>
      <CrashBoundary>{children}</CrashBoundary>
    </ScreenChrome>
  );
}

export function SignedInNavigator() {
  const { council, permissions } = useMembership();
  const routes = useMemo(() => routesFor(permissions), [permissions]);
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const [initialState] = useState(() => openingState(linking));
  const [ready, setReady] = useState(false);
  // A message may name a case or a party, so it must not outlast the sign-in.
  useEffect(() => clearMessage, []);

  return (
    <RegionContext value={council}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        initialState={initialState}
        onReady={() => {
          releaseHeldLinks();
          setReady(true);
        }}
        {...useContainerProps()}
      >
        <SaveStateProvider>
          <Portal.Host>
            <Stack.Navigator
              screenOptions={stackOptions}
              layout={({ state, children }) =>
                guardTaps({
                  state,
                  children: (
                    <BesideRail routes={routes} state={state}>
                      {children}
                    </BesideRail>
                  ),
                })
              }
            >
              <Stack.Screen name="Tabs">{() => <Tabs routes={routes.tabs} />}</Stack.Screen>
              {routes.stack.map(({ name, screen }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  getComponent={screen}
                  // Another task or case gets its own screen, and never inherits this one's typed text.
                  getId={({ params }) => (params && 'id' in params ? String(params.id) : undefined)}
                  layout={({ children }) => <StackChrome>{children}</StackChrome>}
                />
              ))}
            </Stack.Navigator>
            {ready && <BackgroundWork />}
          </Portal.Host>
        </SaveStateProvider>
      </NavigationContainer>
    </RegionContext>
  );
}
