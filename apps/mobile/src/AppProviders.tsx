import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StepUpPrompt } from '@/features/auth/components/StepUpPrompt';
import { queryCache } from '@/lib/query-cache';
import { CrashBoundary } from '@/shared/components/CrashBoundary';
import { OverlayProvider } from '@/shared/components/Overlays';
import { Toast } from '@/shared/components/Toast';

const overlays = (
  <>
    <Toast />
    <StepUpPrompt />
  </>
);

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryCache}>
            <CrashBoundary>
              <OverlayProvider overlays={overlays}>{children}</OverlayProvider>
            </CrashBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
