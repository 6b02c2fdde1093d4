import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { MessageHost } from '../components/layout/messages';
import { Loading } from '../components/layout/States';
import { fontFiles } from '../components/theme/headingFont';
import { darkTheme, lightTheme } from '../components/theme/theme';
import { watchShelves } from '../data/documents/shelves';
import { sweepOrphanPhotos } from '../data/outbox/orphan-photos';
import { startEndingOnServer } from '../data/session/ended-sign-ins';
import { restoreSession, startHandingIn, useSession } from '../data/session/session';
import { WorkspaceProvider } from '../data/session/WorkspaceProvider';
import { reportAs } from '../device/report-error.js';
import { restoreLanguage, useLanguage } from '../i18n/language';
import { CrashBoundary } from './CrashBoundary';
import { describePage } from './describePage';
import { holdLaterLinks, holdOpeningLink } from './links';
import { usePushTaps } from './pushTaps';
import { ServerClock } from './ServerClock';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useAccountLanguage } from './useAccountLanguage';

function CurrentNavigator() {
  const { status } = useSession();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  usePushTaps();
  useAccountLanguage(restored);
  useEffect(() => startEndingOnServer(), []);
  useEffect(() => startHandingIn(), []);
  useEffect(watchShelves, []);
  useEffect(() => void sweepOrphanPhotos(Date.now()).catch(reportAs('photos.sweep')), []);

  useEffect(() => {
    const steps = [restoreLanguage(), holdOpeningLink(), restoreSession()];
    Promise.all(steps.map((step) => step.catch(reportAs('app.start')))).then(() =>
      setRestored(true),
    );
    return holdLaterLinks();
  }, []);

  if (!restored || status === 'loading' || !(fontsLoaded || fontError)) return <Loading />;
  if (status !== 'signedIn') {
    return <SignedOutNavigator choosingCouncil={status === 'choosingCouncil'} />;
  }
  return (
    <WorkspaceProvider>
      <ServerClock>
        <SignedInNavigator />
      </ServerClock>
    </WorkspaceProvider>
  );
}

export function App() {
  const dark = useColorScheme() === 'dark';
  const theme = dark ? darkTheme : lightTheme;
  const language = useLanguage();
  useEffect(() => describePage({ language, dark }), [language, dark]);

  return (
    <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <StatusBar style="light" />
          <CrashBoundary>
            <CurrentNavigator />
          </CrashBoundary>
          <MessageHost />
        </PaperProvider>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
