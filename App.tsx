import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLaunch } from '@/application/useLaunch';
import { AlarmAnnouncer } from '@/components/timers/AlarmAnnouncer';
import { RootNavigator } from '@/navigators/RootNavigator';
import { CrashScreen, logCrash } from '@/screens/errors/CrashScreen';
import { ThemeProvider } from '@/theme';

export default function App() {
  if (!useLaunch()) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <StatusBar style="auto" />

        <AlarmAnnouncer />
        <ErrorBoundary FallbackComponent={CrashScreen} onError={logCrash}>
          <RootNavigator />
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
