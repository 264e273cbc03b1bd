import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { AppThemeProvider } from './AppThemeProvider';
import { BlankScreen } from './BlankScreen';

/** The root error boundary. It replaces the root layout, so it supplies its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { logError } = useServices();
  useEffect(() => logError(error), [error, logError]);
  return (
    <AppThemeProvider>
      <BlankScreen>
        <EmptyState
          icon="alert"
          title={t('common.errors.crashTitle')}
          message={t('common.errors.crashMessage')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </BlankScreen>
    </AppThemeProvider>
  );
}
