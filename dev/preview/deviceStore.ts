import { createStore } from 'zustand';
import { persist, subscribeWithSelector } from 'zustand/middleware';
import {
  DEVICE_STORAGE_KEY,
  type DeviceState,
  KANESHIE_FIX,
} from './deviceState';

const INITIAL_STATE: DeviceState = {
  apiPort: 8000,
  hasMap: true,
  isOnline: true,
  location: KANESHIE_FIX,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  microphonePermission: 'granted',
  sharedText: null,
};

export const deviceStore = createStore<DeviceState>()(
  subscribeWithSelector(
    persist(() => INITIAL_STATE, { name: DEVICE_STORAGE_KEY }),
  ),
);
