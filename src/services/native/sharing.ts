import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import type { SharingService } from '../types';
import { convertPathToUri, getCachePath } from './filePaths';
import { files } from './files';

const SHARED_DIRECTORY = getCachePath('shared');

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // React Native's own Share cannot attach a file on Android.
  async shareFile({ fileName, mimeType, text }) {
    // The file stays in the cache: the receiving app may read it after `open` resolves.
    const path = `${SHARED_DIRECTORY}/${fileName}`;
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    await FileShare.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  deleteSharedFiles: () => files.deleteFile(convertPathToUri(SHARED_DIRECTORY)),

  async copyText(text) {
    Clipboard.setString(text);
  },
};
