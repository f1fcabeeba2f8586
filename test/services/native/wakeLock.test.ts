import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { acquireWakeLock } from '../../../src/services/native/wakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on until the last holder releases it', () => {
  const releaseFirst = acquireWakeLock();
  const releaseSecond = acquireWakeLock();

  releaseFirst();
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
