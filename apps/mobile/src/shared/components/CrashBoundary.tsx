import { ErrorBoundary } from '@sentry/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Page } from './Page';
import { EmptyState } from './States';

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useStrings(commonStrings);
  return (
    <Page>
      <EmptyState
        icon="construct-outline"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Page>
  );
}

/** A screen that throws gives way to a way back, and is reported if reports are on. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    // The splash otherwise waits for the first screen, which may be the one that threw.
    <ErrorBoundary
      onError={() => hideSplash()}
      fallback={({ resetError }) => <Crashed onRetry={resetError} />}
    >
      {children}
    </ErrorBoundary>
  );
}
