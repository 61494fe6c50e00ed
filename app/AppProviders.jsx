import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersProvider } from '@/contexts/AdaptersContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { queryClient } from '@/services/queryClient';

export function AppProviders({ adapters, children }) {
  const account = useAccount();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersProvider value={adapters}>
            <QueryClientProvider client={queryClient}>
              <ToastProvider>
                {account ? (
                  <SessionProvider key={account.id} accountId={account.id}>
                    {children}
                  </SessionProvider>
                ) : (
                  children
                )}
              </ToastProvider>
            </QueryClientProvider>
          </AdaptersProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
