import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import MediaPicker from '../../../src/components/media/MediaPicker';
import ConfirmDialog from '../../../src/components/ui/ConfirmDialog';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { setServices } from '../../../src/services/registry';
import type { LocalMedia } from '../../../src/types/media';
import { createFakeServices } from '../../fakes/services';
import { createLocalMedia } from '../../support/factories';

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

/** `state` follows what the picker reports. */
export function renderMediaPicker(initialFields: Partial<LocalMedia>[] = []) {
  const services = createFakeServices();
  const state = {
    media: initialFields.map(fields => createLocalMedia(services, fields)),
    isBusy: false,
  };

  function ControlledPicker() {
    const [media, setMedia] = useState(state.media);
    state.media = media;
    return (
      <MediaPicker
        media={media}
        onChange={setMedia}
        onBusyChange={isBusy => (state.isBusy = isBusy)}
      />
    );
  }

  renderInScreen(<ControlledPicker />, services);
  return { services, state };
}

export async function selectKind(name: string) {
  await act(async () => {
    fireEvent.press(screen.getByRole('radio', { name }));
  });
}

export async function leaveScreen() {
  await act(async () => rootNavigation.navigate('About'));
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function moveToBackground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    activeCalls.forEach(([, listener]) => listener('background')),
  );
}
