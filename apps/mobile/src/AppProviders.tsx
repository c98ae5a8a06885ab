import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StepUpPrompt } from '@/features/auth/components/StepUpPrompt';
import { queryCache } from '@/lib/query-cache';
import { CrashBoundary } from '@/shared/components/CrashBoundary';
import { SheetHost } from '@/shared/components/SheetHost';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryCache}>
            <CrashBoundary>
              {children}
              <StepUpPrompt />
              <SheetHost />
            </CrashBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
