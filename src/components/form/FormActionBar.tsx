import type { ComponentProps } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getErrorMessage } from '../../api/errorMessages';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import BottomActionBar from '../ui/BottomActionBar';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

type Props = ComponentProps<typeof Button> & {
  error?: Error | null;
  /** The default suits an action that waits in the outbox. */
  offlineMessage?: string;
};

/** A form's submit button, under the reason why it cannot be sent now. */
export default function FormActionBar({
  error,
  offlineMessage = 'You are offline. This will be sent when you are back online.',
  ...buttonProps
}: Props) {
  const isOffline = useIsOffline();
  // On a small phone, the keyboard leaves no room for both a field and a notice.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  return (
    <BottomActionBar>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {isOffline && !error && !isKeyboardVisible && (
        <Notice icon="cloud-off-outline" message={offlineMessage} />
      )}
      <Button {...buttonProps} />
    </BottomActionBar>
  );
}
