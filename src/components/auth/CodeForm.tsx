import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import {
  CODE_DIGIT_COUNT,
  useCodeEntry,
  type CodeEntryOptions,
} from '../../hooks/auth/useCodeEntry';
import { formatDuration } from '../../utils/formatQuantity';
import TextLink from '../ui/TextLink';
import CodeField from './CodeField';
import SubmitButton from './SubmitButton';

type Props = CodeEntryOptions & {
  submitLabel: string;
  /** Further fields, shown under the code. */
  children?: ReactNode;
};

export default function CodeForm({ submitLabel, children, ...options }: Props) {
  const entry = useCodeEntry(options);
  const isSubmitting = options.submission.isPending;

  return (
    <>
      <CodeField
        value={entry.code}
        onChangeText={entry.changeCode}
        isDisabled={entry.isLocked}
        error={entry.isCodeInvalid ? getErrorMessage(entry.error) : undefined}
      />
      {children}
      <SubmitButton
        label={submitLabel}
        onPress={entry.submitCode}
        error={entry.isCodeInvalid ? null : entry.error}
        isBusy={isSubmitting}
        isDisabled={entry.code.length < CODE_DIGIT_COUNT}
      />
      {!entry.isLocked && (
        <TextLink
          label={
            entry.resendDelayS > 0
              ? `Send a new code in ${formatDuration(entry.resendDelayS)}`
              : 'Send a new code'
          }
          onPress={entry.resendCode}
          isDisabled={
            entry.resendDelayS > 0 || entry.isResending || isSubmitting
          }
        />
      )}
    </>
  );
}
