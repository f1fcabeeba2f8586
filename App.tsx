import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import PushBanner from './src/components/alerts/PushBanner';
import ConfirmDialog from './src/components/ui/ConfirmDialog';
import ToastHost from './src/components/ui/ToastHost';
import { useTheme } from './src/hooks/theme/useTheme';
import { useStartup } from './src/hooks/useStartup';
import NavigationRoot from './src/navigation/NavigationRoot';
import StartupErrorScreen from './src/screens/onboarding/StartupErrorScreen';
import type { Services } from './src/services/types';

type Props = { services: Services };

export default function App({ services }: Props) {
  const { isDark } = useTheme();
  const { status, retryStartup } = useStartup(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {status === 'ready' && <NavigationRoot />}
            {status === 'failed' && (
              <StartupErrorScreen onRetry={retryStartup} />
            )}
            <PushBanner />
            <ConfirmDialog />
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
