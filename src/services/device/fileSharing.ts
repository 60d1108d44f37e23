import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing, SharedFile } from '@/services/adapters/files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile({ uri, contentType }: SharedFile, dialogTitle: string): Promise<void> {
  return shareAsync(uri, { mimeType: contentType, dialogTitle });
}

export const fileSharing: FileSharing = {
  shareFile,

  async openFile(file, dialogTitle) {
    // The iOS share sheet lists the apps that can open the file.
    if (Platform.OS === 'ios') return shareFile(file, dialogTitle);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: new File(file.uri).contentUri,
        type: file.contentType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      // No viewer handles this content type. The share sheet can still save or send the file.
      await shareFile(file, dialogTitle);
    }
  },
};
