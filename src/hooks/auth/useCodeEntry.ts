import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { hasErrorCode } from '../../api/errors';
import { showToast } from '../../stores/toastStore';
import { useCountdown } from '../useCountdown';
import { useCodeRequest, type CodePurpose } from './useCodeRequest';
import { useLockout } from './useLockout';

export const CODE_DIGIT_COUNT = 6;
const RESEND_INTERVAL_MS = 60_000;

export type CodeEntryOptions = {
  purpose: CodePurpose;
  /** The phone number or email address that the code was sent to. */
  address: string;
  /** True if the daily limit refused a new code. A countdown would promise one. */
  isEarlierCode?: boolean;
  /** The mutation that `onSubmit` starts. */
  submission: Pick<UseMutationResult, 'error' | 'isPending' | 'reset'>;
  onSubmit(code: string): void;
  /** Runs when the last digit is entered. The default submits the code. */
  onComplete?(): void;
};

export function useCodeEntry({
  purpose,
  address,
  isEarlierCode = false,
  submission,
  onSubmit,
  onComplete,
}: CodeEntryOptions) {
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() =>
    isEarlierCode ? 0 : Date.now(),
  );
  const codeRequest = useCodeRequest(purpose);
  const error = codeRequest.error ?? submission.error;
  const isCodeInvalid = hasErrorCode(error, 'invalid_code');
  const { isLocked } = useLockout(error);
  const resendDelayS = useCountdown(sentAtMs + RESEND_INTERVAL_MS);

  useEffect(() => {
    if (isCodeInvalid || isLocked) {
      setCode('');
    }
  }, [isCodeInvalid, isLocked]);

  function submitCode(digits = code) {
    codeRequest.reset();
    onSubmit(digits);
  }

  // A paste can hold spaces, or the whole SMS, which starts with the code.
  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
    if (submission.isPending || digits === code) {
      return;
    }
    submission.reset();
    setCode(digits);
    if (digits.length < CODE_DIGIT_COUNT) {
      return;
    }
    if (onComplete) {
      onComplete();
    } else {
      submitCode(digits);
    }
  }

  function resendCode() {
    submission.reset();
    codeRequest.mutate(address, {
      onSuccess: () => {
        setCode('');
        setSentAtMs(Date.now());
        showToast('A new code is on its way.');
      },
    });
  }

  return {
    code,
    error,
    isCodeInvalid,
    isLocked,
    isResending: codeRequest.isPending,
    resendDelayS,
    changeCode,
    submitCode,
    resendCode,
  };
}
