import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/errors';
import {
  requestEmailVerification,
  requestPasswordReset,
  requestPhoneVerification,
  requestSignInCode,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';

const MUTATION_KEY = ['codeRequest'];

const CODE_REQUESTS = {
  signIn: (phone: string) => requestSignInCode({ body: { phone } }),
  verifyPhone: (phone: string) => requestPhoneVerification({ body: { phone } }),
  verifyEmail: (email: string) => requestEmailVerification({ body: { email } }),
  resetPassword: (email: string) => requestPasswordReset({ body: { email } }),
};

export type CodePurpose = keyof typeof CODE_REQUESTS;

/** The mutation takes the phone number or email address to send the code to. */
export function useCodeRequest(purpose: CodePurpose) {
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: CODE_REQUESTS[purpose],
  });
}

export function hasReachedCodeLimit(): boolean {
  const lastRequest = queryClient
    .getMutationCache()
    .findAll({ mutationKey: MUTATION_KEY })
    .at(-1);
  return hasErrorCode(lastRequest?.state.error, 'code_limit_reached');
}
