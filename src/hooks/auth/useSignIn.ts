import { useMutation } from '@tanstack/react-query';
import {
  resetPassword,
  signIn,
  signInWithPhone,
  signUp,
  type ResetPasswordRequest,
  type SessionResponse,
  type SignInRequest,
  type SignUpRequest,
  type VerifyPhoneRequest,
} from '../../api/generated';
import { finishSignIn } from '../../navigation/signInFlow';
import { startSession } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

function completeSignIn({ data }: { data: SessionResponse }): void {
  startSession(data);
  finishSignIn();
}

export function useEmailSignIn() {
  return useMutation({
    mutationFn: (body: SignInRequest) => signIn({ body }),
    onSuccess: completeSignIn,
  });
}

export function useSignUp() {
  return useMutation({
    mutationFn: (body: SignUpRequest) => signUp({ body }),
    onSuccess: completeSignIn,
  });
}

export function usePasswordReset() {
  return useMutation({
    mutationFn: (body: ResetPasswordRequest) => resetPassword({ body }),
    onSuccess: response => {
      showToast('Your password has been changed.');
      completeSignIn(response);
    },
  });
}

/** A new user stays in the sign-in flow, to choose a name. */
export function usePhoneSignIn() {
  return useMutation({
    mutationFn: (body: VerifyPhoneRequest) => signInWithPhone({ body }),
    onSuccess: ({ data }) => {
      startSession(data);
      if (!data.isNewUser) {
        finishSignIn();
      }
    },
  });
}
