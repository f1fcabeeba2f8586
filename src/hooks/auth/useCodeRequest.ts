import { useMutation } from '@tanstack/react-query';
import {
  requestEmailVerification,
  requestPasswordReset,
  requestPhoneVerification,
  requestSignInCode,
} from '../../api/generated';

const CODE_REQUESTS = {
  signIn: (phone: string) => requestSignInCode({ body: { phone } }),
  verifyPhone: (phone: string) => requestPhoneVerification({ body: { phone } }),
  verifyEmail: (email: string) => requestEmailVerification({ body: { email } }),
  resetPassword: (email: string) => requestPasswordReset({ body: { email } }),
};

export type CodePurpose = keyof typeof CODE_REQUESTS;

/** The mutation takes the phone number or email address to send the code to. */
export function useCodeRequest(purpose: CodePurpose) {
  return useMutation({ mutationFn: CODE_REQUESTS[purpose] });
}
