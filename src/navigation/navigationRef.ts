import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { RootStackParamList } from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/**
 * Closes the lowest screen named in `routeNames` and every screen above it.
 * Returns false if none is open.
 */
export function closeScreens(
  routeNames: (keyof RootStackParamList)[],
): boolean {
  const routes = navigationRef.current?.getRootState()?.routes ?? [];
  const index = routes.findIndex(route =>
    routeNames.some(name => name === route.name),
  );
  if (index === -1) {
    return false;
  }
  navigationRef.dispatch(StackActions.pop(routes.length - index));
  return true;
}
