import { Saira_400Regular } from '@expo-google-fonts/saira/400Regular';
import { Saira_600SemiBold } from '@expo-google-fonts/saira/600SemiBold';
import { Saira_700Bold } from '@expo-google-fonts/saira/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import CenteredColumn from './components/layout/CenteredColumn';
import CrashBoundary from './components/layout/CrashBoundary';
import RuntimeProvider from './components/layout/RuntimeProvider';
import Splash from './components/layout/Splash';
import ToastHost from './components/layout/ToastHost';
import UpdatePrompt from './components/layout/UpdatePrompt';
import { useStartup } from './hooks/useStartup';
import RootNavigator from './navigation/RootNavigator';
import StartupFailureScreen from './screens/StartupFailureScreen';
import { paperTheme } from './styles/libraryThemes';

const FONT_SOURCES = { Saira_400Regular, Saira_600SemiBold, Saira_700Bold };

/** @param {{services: import('./services/createServices').Services}} props */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { status, runtime, retry } = useStartup(services);
  const isStarting = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  function renderContent() {
    if (isStarting) return <Splash />;
    if (status !== 'ready') return <StartupFailureScreen status={status} onRetry={retry} />;
    return (
      <RuntimeProvider runtime={runtime}>
        <RootNavigator />
      </RuntimeProvider>
    );
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider theme={paperTheme}>
        <StatusBar style="light" />
        <CenteredColumn>
          <UpdatePrompt />
          <CrashBoundary>{renderContent()}</CrashBoundary>
          <ToastHost />
        </CenteredColumn>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
