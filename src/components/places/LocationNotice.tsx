import { StyleSheet } from 'react-native';
import { getFailureMessage } from '../../api/errorMessages';
import { spacing } from '../../config/theme';
import type { LocationStatus } from '../../hooks/device/useDeviceLocation';
import { getServices } from '../../services/registry';
import type { ReportLocation } from '../../types/draft';
import { isInsideGhana } from '../../utils/geo';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

type Props = { location: ReportLocation | null; status: LocationStatus };

const WEAK_ACCURACY_M = 100;

const FAILURE_MESSAGES: Partial<Record<LocationStatus, string>> = {
  denied: 'Dawuro is not allowed to use your location, so set it by hand.',
  blocked: 'Location is off for Dawuro. Set it by hand, or allow it.',
  unavailable:
    'Your phone could not find you. Turn on its location, or set it by hand.',
};

function getAccuracyWarning(
  location: ReportLocation | null,
): string | undefined {
  if ((location?.accuracyM ?? 0) <= WEAK_ACCURACY_M) {
    return undefined;
  }
  return getServices().MapView
    ? 'GPS is weak here. Tap the exact spot to move the pin.'
    : 'GPS is weak here. Try again in the open, or search for the place.';
}

export default function LocationNotice({ location, status }: Props) {
  if (location && !isInsideGhana(location)) {
    return (
      <Notice
        tone="danger"
        message={getFailureMessage('outside_ghana')}
        style={styles.notice}
      />
    );
  }
  const warning = FAILURE_MESSAGES[status] ?? getAccuracyWarning(location);
  if (!warning) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={warning}
      style={styles.notice}
      trailing={
        status === 'blocked' && (
          <Button
            label="Settings"
            aria-label="Open Settings"
            variant="secondary"
            size="compact"
            onPress={getServices().permissions.openSettings}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
