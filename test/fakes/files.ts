const MEDIA_DIRECTORY_URI = 'file:///documents/media/';

/** An in-memory file system. `bytesByUri` holds temporary files too. */
export function createFakeFiles() {
  const bytesByUri = new Map<string, Uint8Array>();
  const getUri = (fileName: string) => MEDIA_DIRECTORY_URI + fileName;

  function readFile(uri: string) {
    const bytes = bytesByUri.get(uri);
    if (!bytes) {
      throw new Error(`no file at uri ${uri}`);
    }
    return bytes;
  }

  async function appendBytes(fileName: string, bytes: Uint8Array) {
    const existingBytes = bytesByUri.get(getUri(fileName)) ?? new Uint8Array();
    bytesByUri.set(
      getUri(fileName),
      new Uint8Array(Buffer.concat([existingBytes, bytes])),
    );
  }

  return {
    bytesByUri,
    getUri,
    appendBytes,
    listFileNames: async () =>
      [...bytesByUri.keys()]
        .filter(uri => uri.startsWith(MEDIA_DIRECTORY_URI))
        .map(uri => uri.slice(MEDIA_DIRECTORY_URI.length)),
    async moveFile(uri: string, fileName: string) {
      bytesByUri.set(getUri(fileName), readFile(uri));
      bytesByUri.delete(uri);
    },
    appendRange: async (
      fileName: string,
      uri: string,
      start: number,
      end: number,
    ) => appendBytes(fileName, readFile(uri).slice(start, end)),
    readRange: async (uri: string, start: number, end: number) =>
      readFile(uri).slice(start, end),
    getSizeBytes: async (uri: string) => readFile(uri).length,
    async deleteFile(uri: string) {
      bytesByUri.delete(uri);
    },
    deleteTemporaryMedia: jest.fn(async () => {}),
    createUploadPart: (fileName: string, mimeType: string) =>
      new File([readFile(getUri(fileName))], fileName, { type: mimeType }),
  };
}
