import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

/** Starts the name of each cache file that the picker writes on Android. */
export const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Returns the decoded path without a scheme that blob-util takes. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/'));
}

/** Returns `path` unchanged if it already is a file URI. */
export function convertPathToUri(path: string): string {
  return path.startsWith('file:') ? path : `file://${encodeURI(path)}`;
}

export function getCachePath(fileName: string): string {
  return `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
}

export function createTemporaryPath(extension: string): string {
  return getCachePath(`${createUuid()}.${extension}`);
}
