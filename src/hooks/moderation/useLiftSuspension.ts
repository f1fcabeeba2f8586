import { liftSuspension } from '../../api/generated';
import { useModerationAction } from './useModerationAction';

export function useLiftSuspension(suspensionId: string) {
  return useModerationAction({
    request: () => liftSuspension({ path: { id: suspensionId } }),
    successMessage: 'The suspension is lifted.',
    confirmation: {
      title: 'Lift this suspension?',
      message:
        'The author can post again, unless they are also suspended for another post.',
      confirmLabel: 'Lift',
    },
  });
}
