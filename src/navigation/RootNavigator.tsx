import { PortalProvider } from '@gorhom/portal';
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { useTheme } from '../hooks/theme/useTheme';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import { getServices } from '../services/registry';
import { usePreferencesStore } from '../stores/preferencesStore';
import { navigationRef } from './navigationRef';
import StackNavigator from './StackNavigator';
import type { RootStackParamList } from './types';

const DEEP_LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: { ReportDetail: 'reports/:reportId' },
};

export default function RootNavigator() {
  const { colors, isDark } = useTheme();
  const hasAcceptedDisclaimer = usePreferencesStore(
    state => state.disclaimerAcceptedAt !== null,
  );

  // The container reads the launch URL on mount, so a link outlasts onboarding.
  if (!hasAcceptedDisclaimer) {
    return <OnboardingScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={{
        prefixes: getServices().deepLinkPrefixes,
        enabled: getServices().deepLinkPrefixes.length > 0,
        config: DEEP_LINK_CONFIG,
      }}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <PortalProvider>
        <StackNavigator />
      </PortalProvider>
    </NavigationContainer>
  );
}
