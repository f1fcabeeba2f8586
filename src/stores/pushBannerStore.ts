import { create } from 'zustand';
import type { NotificationResponse } from '../api/generated';

type PushBannerState = { notification: NotificationResponse | null };

export const usePushBannerStore = create<PushBannerState>(() => ({
  notification: null,
}));

export function showPushBanner(notification: NotificationResponse): void {
  usePushBannerStore.setState({ notification });
}

export function hidePushBanner(): void {
  usePushBannerStore.setState({ notification: null });
}
