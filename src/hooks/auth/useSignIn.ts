import { useMutation } from '@tanstack/react-query';
import {
  resetPassword,
  signIn,
  signInWithPhone,
  signUp,
  type PhoneSessionResponse,
  type ResetPasswordRequest,
  type SessionResponse,
  type SignInRequest,
  type SignUpRequest,
  type VerifyPhoneRequest,
} from '../../api/generated';
import { isScreenOpen, rootNavigation } from '../../navigation/rootNavigation';
import { finishSignIn } from '../../navigation/signInFlow';
import { startSession } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

export const DEFAULT_DISPLAY_NAME = 'Resident';

let requestController: AbortController | undefined;

/** Aborts the previous request, so that the last details entered sign in. */
function createRequestSignal(): AbortSignal {
  requestController?.abort();
  requestController = new AbortController();
  return requestController.signal;
}

function completeSignIn({ data }: { data: SessionResponse }): void {
  startSession(data);
  finishSignIn();
}

export function useEmailSignIn() {
  return useMutation({
    mutationFn: (body: SignInRequest) =>
      signIn({ body, signal: createRequestSignal() }),
    onSuccess: completeSignIn,
  });
}

export function useSignUp() {
  return useMutation({
    mutationFn: (body: SignUpRequest) =>
      signUp({ body, signal: createRequestSignal() }),
    onSuccess: completeSignIn,
  });
}

export function usePasswordReset() {
  return useMutation({
    mutationFn: (body: ResetPasswordRequest) =>
      resetPassword({ body, signal: createRequestSignal() }),
    onSuccess: response => {
      showToast('Your password has been changed.');
      completeSignIn(response);
    },
  });
}

/** The response that created the account may have been lost. */
function shouldChooseName({ isNewUser, user }: PhoneSessionResponse): boolean {
  return isNewUser || user.displayName === DEFAULT_DISPLAY_NAME;
}

/** A user without a name stays in the sign-in flow, to choose one. */
export function usePhoneSignIn() {
  return useMutation({
    mutationFn: (body: VerifyPhoneRequest) =>
      signInWithPhone({ body, signal: createRequestSignal() }),
    onSuccess: ({ data }) => {
      startSession(data);
      if (shouldChooseName(data) && isScreenOpen('SignIn')) {
        rootNavigation.navigate('ChooseName');
      } else {
        finishSignIn();
      }
    },
  });
}
