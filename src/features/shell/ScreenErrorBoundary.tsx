import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { goBack } from '@/hooks/navigation';
import { useTranslator } from '@/hooks/use-language';

import { ErrorScreen } from './ErrorScreen';

function ScreenFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useTranslator();
  return (
    <ErrorScreen
      kind="render"
      error={error instanceof Error ? error : new Error(String(error))}
      onRetry={resetErrorBoundary}
    >
      {router.canGoBack() && (
        <Button variant="secondary" label={t('common.back')} onPress={goBack} testID="back" />
      )}
    </ErrorScreen>
  );
}

/** Confines a rendering or read error to one screen, so that the rest of the app stays usable. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={ScreenFallback} onReset={reset}>
      {children}
    </ErrorBoundary>
  );
}

/** Catches errors in the root layout, outside every screen. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <ErrorScreen kind="render" error={error} onRetry={retry} />;
}
