import { AccessibilityInfo } from 'react-native';
import { useIsOffline } from '../../src/hooks/device/useIsOffline';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import {
  leaveScreen,
  renderInScreen,
  setOnline,
} from '../support/renderInScreen';

function OfflineAnnouncer() {
  useAnnouncement(useIsOffline() ? 'Offline' : undefined);
  return null;
}

beforeEach(() => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  renderInScreen(<OfflineAnnouncer />);
});

it('announces a message on the focused screen', async () => {
  await setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Offline',
  );
});

it('announces nothing on a covered screen', async () => {
  await leaveScreen();

  await setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
