import { signOut as revokeSession } from '../api/generated';
import { persistState } from '../stores/createPersistedStore';
import { setDraft, useDraftStore } from '../stores/draftStore';
import { useExploreStore } from '../stores/exploreStore';
import {
  getOutboxItems,
  removeOutboxItem,
  useOutboxStore,
} from '../stores/outboxStore';
import { useRecentPlacesStore } from '../stores/recentPlacesStore';
import { endSession, useSessionStore } from '../stores/sessionStore';
import {
  deleteUpdateDrafts,
  useUpdateDraftStore,
} from '../stores/updateDraftStore';
import { deleteUnreferencedMedia } from './deviceCleanup';
import { getServices } from './registry';

/**
 * Removes the account's session, cache, draft, unsent items and files from the
 * phone. It works offline: the session is revoked if the server can be reached.
 */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) {
    return;
  }
  const items = getOutboxItems();
  endSession();
  revokeSession({
    body: { refreshToken: session.refreshToken },
    throwOnError: false,
  });
  deleteUpdateDrafts(session.user.id);
  // The files are deleted even if a full disk rejects these writes.
  await Promise.allSettled([
    setDraft(session.user.id, undefined),
    ...items.map(item => removeOutboxItem(item.localId)),
  ]);
  await Promise.allSettled([
    deleteUnreferencedMedia(),
    getServices().files.deleteTemporaryMedia(),
    getServices().sharing.deleteSharedFiles(),
  ]);
  // Deleting the files may have freed the space that a write lacked.
  await Promise.allSettled([
    persistState(useSessionStore),
    persistState(useDraftStore),
    persistState(useOutboxStore),
    persistState(useUpdateDraftStore),
    persistState(useRecentPlacesStore),
    persistState(useExploreStore),
  ]);
}
