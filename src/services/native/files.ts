import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileService } from '../mediaTypes';
import {
  convertPathToUri,
  convertUriToPath,
  createTemporaryPath,
  getCachePath,
  PICKER_FILE_PREFIX,
} from './filePaths';

const { fs } = BlobUtil;

const MEDIA_DIRECTORY = `${fs.dirs.DocumentDir}/media`;
/** On iOS, the picker and the compressor write here instead of to the cache. */
const IOS_TEMPORARY_DIRECTORY = fs.dirs.DocumentDir.replace(/[^/]+$/, 'tmp');
/** Where the compressor writes a video's first frame. */
const VIDEO_POSTER_DIRECTORY = getCachePath('thumbnails');
const MEDIA_EXTENSION_PATTERN =
  /\.(jpe?g|png|gif|webp|hei[cf]|mp4|m4v|mov|3gp|m4a|slice)$/i;

function getMediaPath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

function getUri(fileName: string): string {
  return convertPathToUri(getMediaPath(fileName));
}

async function ensureMediaDirectory(): Promise<void> {
  await fs.mkdir(MEDIA_DIRECTORY).catch((error: { code?: string }) => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(MEDIA_DIRECTORY);
  }
}

async function getSize(path: string): Promise<number> {
  const { size } = await fs.stat(path);
  return size;
}

async function deletePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android rejects for a missing file too, with the same error.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

async function deleteMediaInDirectory(directory: string): Promise<void> {
  const fileNames = await fs.ls(directory);
  await Promise.all(
    fileNames
      .filter(
        name =>
          name.startsWith(PICKER_FILE_PREFIX) ||
          MEDIA_EXTENSION_PATTERN.test(name),
      )
      .map(name => deletePath(`${directory}/${name}`)),
  );
}

/** blob-util reaches a byte range only by copying it into another file. */
async function processSlice<Result>(
  uri: string,
  start: number,
  end: number,
  processFile: (slicePath: string) => Promise<Result>,
): Promise<Result> {
  const slicePath = createTemporaryPath('slice');
  try {
    await fs.slice(convertUriToPath(uri), slicePath, start, end);
    return await processFile(slicePath);
  } finally {
    await deletePath(slicePath);
  }
}

export const files: FileService = {
  getUri,

  async listFileNames() {
    await ensureMediaDirectory();
    return fs.ls(MEDIA_DIRECTORY);
  },

  async moveFile(uri, fileName) {
    await ensureMediaDirectory();
    // `mv` overwrites only on Android.
    await deletePath(getMediaPath(fileName));
    await fs.mv(convertUriToPath(uri), getMediaPath(fileName));
  },

  async appendBytes(fileName, bytes) {
    await ensureMediaDirectory();
    await fs.appendFile(getMediaPath(fileName), fromByteArray(bytes), 'base64');
  },

  async appendRange(fileName, uri, start, end) {
    await ensureMediaDirectory();
    const path = getMediaPath(fileName);
    const initialSize = (await fs.exists(path)) ? await getSize(path) : 0;
    await processSlice(uri, start, end, slicePath =>
      fs.appendFile(path, slicePath, 'uri'),
    );
    // On iOS a copy between files ignores write errors, such as a full disk.
    const byteCount = (await getSize(path)) - initialSize;
    if (byteCount !== end - start) {
      throw new Error(
        `appended ${byteCount} bytes to ${fileName}, expected ${end - start}`,
      );
    }
  },

  async readRange(uri, start, end) {
    const base64 = await processSlice<string>(uri, start, end, slicePath =>
      fs.readFile(slicePath, 'base64'),
    );
    return toByteArray(base64);
  },

  getSizeBytes: uri => getSize(convertUriToPath(uri)),

  deleteFile: uri => deletePath(convertUriToPath(uri)),

  async deleteTemporaryMedia() {
    await deletePath(VIDEO_POSTER_DIRECTORY);
    await deleteMediaInDirectory(fs.dirs.CacheDir);
    if (Platform.OS === 'ios') {
      await deleteMediaInDirectory(IOS_TEMPORARY_DIRECTORY);
    }
  },

  createUploadPart: (fileName, mimeType) => ({
    uri: getUri(fileName),
    name: fileName,
    type: mimeType,
  }),
};
