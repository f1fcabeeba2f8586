import { getCurrentUser } from '../stores/sessionStore';
import { closeScreens, rootNavigation } from './rootNavigation';

let pendingAction: (() => void) | undefined;

/** Opens sign-in. `action` runs if the user completes it. */
export function openSignIn(action?: () => void): void {
  pendingAction = action;
  rootNavigation.navigate('SignIn');
}

/** Runs `action` now for a signed-in user, and after sign-in for a guest. */
export function requireSignIn(action: () => void): void {
  if (getCurrentUser()) {
    action();
  } else {
    openSignIn(action);
  }
}

export function cancelPendingAction(): void {
  pendingAction = undefined;
}

/** Closes SignIn and every screen above it, then runs the pending action. */
export function finishSignIn(): void {
  // SignIn is already closed if the user left while its request was in flight.
  if (closeScreens(['SignIn'])) {
    pendingAction?.();
  }
  pendingAction = undefined;
}

export function openNewReport(): void {
  requireSignIn(() => rootNavigation.navigate('NewReport'));
}
