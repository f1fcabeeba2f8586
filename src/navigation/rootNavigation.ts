import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { RootStackParamList } from './types';

export const rootNavigation =
  createNavigationContainerRef<RootStackParamList>();

export function isScreenOpen(routeName: keyof RootStackParamList): boolean {
  const routes = rootNavigation.current?.getRootState()?.routes ?? [];
  return routes.some(route => route.name === routeName);
}

/**
 * Closes the lowest screen named in `routeNames` and every screen above it.
 * Returns false if none is open.
 */
export function closeScreens(
  routeNames: (keyof RootStackParamList)[],
): boolean {
  const routes = rootNavigation.current?.getRootState()?.routes ?? [];
  const index = routes.findIndex(route =>
    routeNames.some(name => name === route.name),
  );
  if (index === -1) {
    return false;
  }
  rootNavigation.dispatch(StackActions.pop(routes.length - index));
  return true;
}

/** Removes only the screens named in `routeNames`. Returns false if none is open. */
export function removeScreens(
  routeNames: (keyof RootStackParamList)[],
): boolean {
  const state = rootNavigation.current?.getRootState();
  const routes = state?.routes.filter(
    route => !routeNames.some(name => name === route.name),
  );
  if (!state || !routes || routes.length === state.routes.length) {
    return false;
  }
  rootNavigation.dispatch(
    CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
  );
  return true;
}
