import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { queryClient } from '../../src/api/queryClient';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { buildSession } from './factories';
import { writeStoredState } from './storedState';

/** Starts the app on whatever `services` has stored. */
export async function launchApp(services: FakeServices) {
  services.hideSplash.mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(services.hideSplash).toHaveBeenCalled());
}

/** Ends the process and starts it again: only stored state remains. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  queryClient.clear();
  await launchApp(services);
}

export async function openRoute(route: string, params?: object) {
  await waitFor(() => expect(rootNavigation.isReady()).toBe(true));
  await act(async () => rootNavigation.navigate(route, params));
}

/** Starts the app past onboarding, as `user` or a guest, and opens `route`. */
export async function renderApp({
  user = undefined,
  route = undefined,
  params = undefined,
  services = createFakeServices(),
} = {}) {
  writeStoredState(services.storage, 'dawuro.preferences', {
    disclaimerAcceptedAt: '2027-01-01T00:00:00Z',
  });
  if (user) {
    writeStoredState(services.secureStorage, 'dawuro.session', {
      session: buildSession({ user }),
    });
  }
  await launchApp(services);
  await waitFor(() => expect(rootNavigation.isReady()).toBe(true));
  if (route) {
    await openRoute(route, params);
  }
  return services;
}
