import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createVideoThumbnail, Image, Video } from 'react-native-compressor';
import type { CompressorService } from '../mediaTypes';
import { convertPathToUri, convertUriToPath } from './filePaths';
import { files } from './files';

const PHOTO_MAX_SIDE_PX = 1280;
/** On iOS, the library replaces a value that is not an exact 32-bit float with 0.8. */
const PHOTO_JPEG_QUALITY = 0.6875;
/** 480p, which the library encodes at up to 1.2 Mbit/s: 10 MB a minute with sound. */
const VIDEO_MAX_SIDE_PX = 854;
const PROGRESS_STEP_PERCENT = 1;

export const compressor: CompressorService = {
  async compressPhoto(uri) {
    // On iOS a missing or empty file raises a native exception, not a rejection.
    if ((await files.getSizeBytes(uri)) === 0) {
      throw new Error(`photo at ${uri} is empty`);
    }
    // With a URI as input, iOS encodes the result again at its default quality.
    const input = Platform.OS === 'ios' ? 'base64' : 'uri';
    const source =
      input === 'base64'
        ? await BlobUtil.fs.readFile(convertUriToPath(uri), 'base64')
        : uri;
    // With a URI as output, the library returns the original when it is smaller.
    const base64 = await Image.compress(source, {
      input,
      maxWidth: PHOTO_MAX_SIDE_PX,
      maxHeight: PHOTO_MAX_SIDE_PX,
      quality: PHOTO_JPEG_QUALITY,
      returnableOutputType: 'base64',
    });
    // Android inserts line breaks.
    return toByteArray(base64.replace(/\s/g, ''));
  },

  compressVideo(uri, { onProgress, signal }) {
    return new Promise((resolve, reject) => {
      const abortError = new Error(`compression of ${uri} was aborted`);
      if (signal.aborted) {
        reject(abortError);
        return;
      }
      function cancelCompressionOnAbort(cancellationId: string) {
        signal.addEventListener('abort', () => {
          Video.cancelCompression(cancellationId);
          // The library ignores a cancellation that precedes the start of encoding.
          reject(abortError);
        });
      }
      const options = {
        maxSize: VIDEO_MAX_SIDE_PX,
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: cancelCompressionOnAbort,
      };
      Video.compress(uri, options, onProgress).then(resolve, reject);
    });
  },

  async createVideoPoster(uri) {
    // `path` has the file:// scheme on Android only.
    const { path } = await createVideoThumbnail(uri);
    return convertPathToUri(path);
  },
};
