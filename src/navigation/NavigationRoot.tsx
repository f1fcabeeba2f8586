import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTheme } from '../hooks/theme/useTheme';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import { usePreferencesStore } from '../stores/preferencesStore';
import { rootNavigation } from './rootNavigation';
import StackNavigator from './StackNavigator';
import { useLinkingOptions } from './useLinkingOptions';

export default function NavigationRoot() {
  const { colors, isDark } = useTheme();
  const linkingOptions = useLinkingOptions();
  const hasAcceptedDisclaimer = usePreferencesStore(
    state => state.disclaimerAcceptedAt !== null,
  );

  // The container reads its initial URL on mount, so a link opens after onboarding.
  if (!hasAcceptedDisclaimer) {
    return <OnboardingScreen />;
  }
  return (
    <NavigationContainer
      ref={rootNavigation}
      linking={linkingOptions}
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
