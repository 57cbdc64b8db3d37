import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '@/services/files/FilePicker';

/** expo-file-system has no browser version, so the DOM File is read instead. */
export const browserFilePicker: FilePicker = {
  async pickFile(maxBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return 'cancelled';
    if (file.size > maxBytes) return 'tooLarge';
    return new Uint8Array(await file.arrayBuffer());
  },
};
