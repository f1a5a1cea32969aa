import type { ErrorInfo } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/layout/Page';
import { RingingBar } from '@/components/timers/RingingBar';
import { useAlarmRows } from '@/components/timers/useAlarmRows';
import { t } from '@/i18n';
import { layout, useColors } from '@/theme';

export const logCrash = (error: unknown, { componentStack }: ErrorInfo) =>
  console.error('A screen crashed:', error, componentStack);

/** The timers live outside React, so they still ring here and can be stopped. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const alarms = useAlarmRows();
  return (
    <SafeAreaView role="main" style={[layout.fill, { backgroundColor: useColors().background }]}>
      <Page>
        <EmptyState
          icon="alert-circle"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
        >
          <Button title={t('errors.tryAgain')} onPress={resetErrorBoundary} />
        </EmptyState>
      </Page>
      <RingingBar rows={alarms} onLeave={resetErrorBoundary} />
    </SafeAreaView>
  );
}
