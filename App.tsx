import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLaunch } from '@/application/useLaunch';
import { Column } from '@/components/layout/Column';
import { AlarmAnnouncer } from '@/components/timers/AlarmAnnouncer';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/errors/CrashScreen';

export default function App() {
  if (!useLaunch()) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <Column>
        <AlarmAnnouncer />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RootNavigator />
        </ErrorBoundary>
      </Column>
    </SafeAreaProvider>
  );
}
