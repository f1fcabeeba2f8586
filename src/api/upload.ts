import { getServices } from '../services/registry';
import type { LocalMedia } from '../types/media';
import { uploadMedia, type UploadMediaData } from './generated';
import { ensureFreshAccessToken } from './tokenRefresh';

export const UPLOAD_STALL_TIMEOUT_MS = 30_000;

type UploadOptions = {
  reportId: string;
  order: number;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
};

/** The generated serializer would send React Native's file part as JSON text. */
function createFormData(fields: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields as object)) {
    formData.append(name, value);
  }
  return formData;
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
  signal?.addEventListener('abort', abortUpload);
  if (signal?.aborted) {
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
      onUploadProgress: ({ progress }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        onProgress?.(progress ?? 0);
      },
    });
  } finally {
    releaseWakeLock();
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}
