import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { Unsubscribe } from '../types';

// The library has one switch, and a recording can overlap an upload.
let holderCount = 0;

export function acquireWakeLock(): Unsubscribe {
  holderCount += 1;
  activateKeepAwake();
  return () => {
    holderCount -= 1;
    if (holderCount === 0) {
      deactivateKeepAwake();
    }
  };
}
