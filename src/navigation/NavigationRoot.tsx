import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTheme } from '../hooks/theme/useTheme';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import { getServices } from '../services/registry';
import { usePreferencesStore } from '../stores/preferencesStore';
import { buildLinkingOptions } from './linking';
import { rootNavigation } from './rootNavigation';
import StackNavigator from './StackNavigator';

export default function NavigationRoot() {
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
      ref={rootNavigation}
      linking={buildLinkingOptions(getServices().deepLinkPrefixes)}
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
