import { isCancel } from 'axios';
import type { ComponentProps } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { useLockout } from '../../hooks/auth/useLockout';
import { formatDuration } from '../../utils/formatQuantity';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

type Props = ComponentProps<typeof Button> & {
  /** Shown above the button. A lockout disables the button until it ends. */
  error: Error | null;
};

export default function SubmitButton({ error, ...buttonProps }: Props) {
  const { isLocked, hasExpired, remainingS } = useLockout(error);

  return (
    <>
      {error && !isCancel(error) && !hasExpired && (
        <Notice tone="danger" message={getErrorMessage(error)} />
      )}
      {isLocked ? (
        <Button
          icon="lock-outline"
          label={`Try again in ${formatDuration(remainingS)}`}
          onPress={buttonProps.onPress}
          isDisabled
        />
      ) : (
        <Button {...buttonProps} />
      )}
    </>
  );
}
