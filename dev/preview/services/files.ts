import { del, entries, set } from 'idb-keyval';
import type { FileService } from '../../../src/services/mediaTypes';
import { fetchBlob } from './blobs';

type StoredFile = { blob: Blob; objectUrl: string };

function createStoredFile(blob: Blob): StoredFile {
  return { blob, objectUrl: URL.createObjectURL(blob) };
}

/**
 * Returns the name in a stored file's URI, or undefined for a temporary file.
 * The name is in the fragment because the object URL changes with each write.
 */
function parseFileName(uri: string): string | undefined {
  return uri.split('#')[1];
}

/** Loads the media directory from IndexedDB, as `getUri` is synchronous. */
export async function loadFileService(): Promise<FileService> {
  const savedBlobs = await entries<string, Blob>();
  const files = new Map(
    savedBlobs.map(([fileName, blob]) => [fileName, createStoredFile(blob)]),
  );

  function getStoredBlob(fileName: string): Blob {
    const file = files.get(fileName);
    if (!file) throw new Error(`file ${fileName} does not exist`);
    return file.blob;
  }

  async function readBlob(uri: string): Promise<Blob> {
    const fileName = parseFileName(uri);
    return fileName ? getStoredBlob(fileName) : fetchBlob(uri);
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    await set(fileName, blob);
    files.set(fileName, createStoredFile(blob));
  }

  function appendPart(fileName: string, part: BlobPart): Promise<void> {
    const existingPart = files.get(fileName)?.blob ?? '';
    return writeBlob(fileName, new Blob([existingPart, part]));
  }

  async function deleteFile(uri: string): Promise<void> {
    const fileName = parseFileName(uri);
    if (!fileName) return URL.revokeObjectURL(uri);
    files.delete(fileName);
    await del(fileName);
  }

  async function readRange(uri: string, start: number, end: number) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(start, end).arrayBuffer());
  }

  return {
    getUri: fileName =>
      `${files.get(fileName)?.objectUrl ?? 'blob:missing'}#${fileName}`,
    listFileNames: async () => [...files.keys()],
    async moveFile(uri, fileName) {
      await writeBlob(fileName, await readBlob(uri));
      await deleteFile(uri);
    },
    appendBytes: (fileName, bytes) => appendPart(fileName, bytes.slice()),
    appendRange: async (fileName, uri, start, end) =>
      appendPart(fileName, await readRange(uri, start, end)),
    readRange,
    getSizeBytes: async uri => (await readBlob(uri)).size,
    deleteFile,
    // A temporary file is an object URL, which ends with the page.
    deleteTemporaryMedia: async () => {},
    createUploadPart: (fileName, mimeType) =>
      new File([getStoredBlob(fileName)], fileName, { type: mimeType }),
  };
}
