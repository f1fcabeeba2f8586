import { v4 as createUuid } from 'uuid';
import type { Draft } from '../types/draft';
import { createPersistedStore } from './createPersistedStore';

type DraftState = { draftsByUserId: Record<string, Draft | undefined> };

export const useDraftStore = createPersistedStore<DraftState>({
  key: 'dawuro.drafts',
  version: 1,
  initialState: { draftsByUserId: {} },
});

export function getDraft(userId: string): Draft | undefined {
  return useDraftStore.getState().draftsByUserId[userId];
}

export async function setDraft(
  userId: string,
  draft: Draft | undefined,
): Promise<void> {
  await useDraftStore.setState(({ draftsByUserId }) => ({
    draftsByUserId: { ...draftsByUserId, [userId]: draft },
  }));
}

export function createEmptyDraft(): Draft {
  return {
    reportId: createUuid(),
    step: 'media',
    media: [],
    location: null,
    details: {},
  };
}

export function isDraftEmpty({ media, location, details }: Draft): boolean {
  return (
    media.length === 0 && !location && !details.title && !details.description
  );
}
