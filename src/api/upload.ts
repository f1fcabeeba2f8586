import type { AxiosProgressEvent } from 'axios';
import { Platform } from 'react-native';
import { getServices } from '../services/registry';
import type { LocalMedia } from '../types/media';
import { uploadMedia, type UploadMediaData } from './generated';
import { ensureFreshAccessToken } from './tokenRefresh';

export const UPLOAD_STALL_TIMEOUT_MS = 30_000;

type UploadOptions = {
  reportId: string;
  order: number;
  onProgress?(fraction: number): void;
  signal: AbortSignal;
};

/** The generated serializer would send React Native's file part as JSON text. */
function createFormData(fields: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields as object)) {
    formData.append(name, value);
  }
  return formData;
}

function getSentFraction({ event, progress = 0 }: AxiosProgressEvent): number {
  // React Native 0.86.3's ProgressRequestBody.kt counts each byte twice.
  return Platform.OS === 'android'
    ? Math.min(event.loaded / (2 * event.total), 1)
    : progress;
}

/** Uploads one file. It has no overall timeout, only one for a stall. */
export async function uploadLocalMedia(
  media: LocalMedia,
  { reportId, order, onProgress, signal }: UploadOptions,
): Promise<void> {
  // With an expired token the whole file would be sent only to be refused.
  await ensureFreshAccessToken();

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);
  if (signal.aborted) {
    abortUpload();
  }

  const file = getServices().files.createUploadPart(
    media.fileName,
    media.mimeType,
  ) as UploadMediaData['body']['file'];
  const releaseWakeLock = getServices().acquireWakeLock();
  try {
    await uploadMedia({
      body: { id: media.id, reportId, kind: media.kind, order, file },
      bodySerializer: createFormData,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: progressEvent => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        onProgress?.(getSentFraction(progressEvent));
      },
    });
  } finally {
    releaseWakeLock();
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortUpload);
  }
}
