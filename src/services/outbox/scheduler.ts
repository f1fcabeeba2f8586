import { focusManager, onlineManager } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errorMessages';
import { getOutboxItems, useOutboxStore } from '../../stores/outboxStore';
import { subscribeToUserChange } from '../../stores/sessionStore';
import { enqueueToast } from '../../stores/toastStore';
import type { Unsubscribe } from '../types';
import { sendItem } from './sendItem';
import type { OutboxItem } from './types';

type Lock = { controller: AbortController; task: Promise<unknown> };

/** One task at a time for each report keeps that report's items in order. */
const locksByReportId = new Map<string, Lock>();
/** The items that are sent once without waiting for `nextAttemptAt`. */
const expeditedIds = new Set<string>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let isStarted = false;

/** Aborts the report's running task, waits for it to end, then runs `runTask`. */
export async function runTaskWithReportLock<Result>(
  reportId: string,
  runTask: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const currentLock = locksByReportId.get(reportId);
  currentLock?.controller.abort();

  const controller = new AbortController();
  const task = Promise.allSettled([currentLock?.task]).then(() =>
    runTask(controller.signal),
  );
  locksByReportId.set(reportId, { controller, task });
  try {
    return await task;
  } finally {
    if (locksByReportId.get(reportId)?.task === task) {
      locksByReportId.delete(reportId);
      sendDueItems();
    }
  }
}

/** True for the oldest unfailed item of its report, which is sent first. */
export function isFirstInQueue(item: OutboxItem, items: OutboxItem[]): boolean {
  const firstItem = items.find(
    ({ action, state }) =>
      action.reportId === item.action.reportId && state !== 'failed',
  );
  return firstItem?.localId === item.localId;
}

function getNextItems(): OutboxItem[] {
  const items = getOutboxItems();
  return items.filter(
    item =>
      isFirstInQueue(item, items) && !locksByReportId.has(item.action.reportId),
  );
}

/** Starts every item that is due, and sets a timer for the next one. */
export function sendDueItems(): void {
  clearTimeout(retryTimer);
  if (!isStarted || !onlineManager.isOnline()) {
    return;
  }
  const delaysMs: number[] = [];
  for (const item of getNextItems()) {
    const delayMs = item.nextAttemptAt - Date.now();
    const isExpedited =
      expeditedIds.delete(item.localId) && !item.isRateLimited;
    if (delayMs > 0 && !isExpedited) {
      delaysMs.push(delayMs);
    } else {
      // `sendItem` rejects only if it cannot store the attempt's outcome.
      runTaskWithReportLock(item.action.reportId, signal =>
        sendItem(item, signal),
      ).catch(error => enqueueToast(getErrorMessage(error), 'error'));
    }
  }
  if (delaysMs.length > 0) {
    retryTimer = setTimeout(sendDueItems, Math.min(...delaysMs));
  }
}

function abortRunningTasks(): void {
  locksByReportId.forEach(({ controller }) => controller.abort());
}

function sendItemsWithoutBackoff(): void {
  for (const { localId, state } of getOutboxItems()) {
    // An item that is uploading may be about to report a lost request.
    if (state !== 'failed') {
      expeditedIds.add(localId);
    }
  }
  sendDueItems();
}

function requeueInterruptedItems(): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map(item =>
      item.state === 'uploading' ? { ...item, state: 'queued' } : item,
    ),
  }));
}

/** Sends the outbox now, and on each reconnect, foreground and sign-in. */
export function startOutbox(): Unsubscribe {
  const subscriptions = [
    onlineManager.subscribe(isOnline =>
      isOnline ? sendItemsWithoutBackoff() : abortRunningTasks(),
    ),
    focusManager.subscribe(isFocused => {
      if (isFocused) {
        sendItemsWithoutBackoff();
      }
    }),
    subscribeToUserChange(() => {
      abortRunningTasks();
      sendItemsWithoutBackoff();
    }),
  ];
  isStarted = true;
  requeueInterruptedItems();
  sendItemsWithoutBackoff();

  return () => {
    isStarted = false;
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(retryTimer);
    abortRunningTasks();
  };
}
