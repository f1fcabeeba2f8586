import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ConfirmDialog from '../../src/components/ui/ConfirmDialog';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import { setServices } from '../../src/services/registry';
import { createFakeServices } from '../fakes/services';

const Stack = createNativeStackNavigator();

export function renderInScreen(
  children: ReactNode,
  services = createFakeServices(),
) {
  setServices(services);
  onlineManager.setOnline(true);
  jest.mocked(AppState.addEventListener).mockClear();
  render(
    <GestureHandlerRootView>
      <NavigationContainer ref={rootNavigation}>
        <PortalProvider>
          <Stack.Navigator>
            <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
            <Stack.Screen name="About">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </PortalProvider>
      </NavigationContainer>
      <ConfirmDialog />
    </GestureHandlerRootView>,
  );
  return services;
}

export async function leaveScreen() {
  await act(async () => rootNavigation.navigate('About'));
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}
