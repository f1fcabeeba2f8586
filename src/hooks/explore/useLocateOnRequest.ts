import { useEffect } from 'react';
import { getServices } from '../../services/registry';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import type { Coordinates } from '../../types/geo';
import { isInsideGhana } from '../../utils/geo';
import {
  useDeviceLocation,
  type LocationStatus,
} from '../device/useDeviceLocation';

async function offerSettings(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Location is off for Dawuro',
    message:
      'Allow it in Settings to see the reports around you, or search for a place instead.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
    icon: 'map-marker-off-outline',
  });
  if (isConfirmed) {
    await getServices().permissions.openSettings();
  }
}

const FAILURE_HANDLERS: Partial<Record<LocationStatus, () => void>> = {
  blocked: offerSettings,
  denied: () =>
    showToast(
      'This needs your location. You can search for a place instead.',
      'info',
    ),
  unavailable: () =>
    showToast('We could not find you. Check that location is on.', 'error'),
};

/** Calls `onLocated` with the first fix, or tells the user why there is none. */
export function useLocateOnRequest(onLocated: (point: Coordinates) => void) {
  const { status, locateDevice, stopLocating } = useDeviceLocation(
    ({ lat, lng }) => {
      stopLocating();
      if (isInsideGhana({ lat, lng })) {
        onLocated({ lat, lng });
      } else {
        showToast(
          'You seem to be outside Ghana. Search for a place instead.',
          'info',
        );
      }
    },
  );

  useEffect(() => {
    const handleFailure = FAILURE_HANDLERS[status];
    if (handleFailure) {
      handleFailure();
      // Resets the status, so that a repeat of the failure is reported too.
      stopLocating();
    }
  }, [status, stopLocating]);

  return { isLocating: status === 'locating', locateDevice, stopLocating };
}
