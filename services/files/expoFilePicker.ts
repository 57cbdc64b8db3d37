import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './FilePicker';

export const expoFilePicker: FilePicker = {
  async pickFile(maxBytes) {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return 'cancelled';
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxBytes) return 'tooLarge';
      return await cachedCopy.bytes();
    } finally {
      cachedCopy.delete();
    }
  },
};
