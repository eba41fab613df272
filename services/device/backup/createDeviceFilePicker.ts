import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../../FilePicker';
import type { Logger } from '../../Logger';

export function createDeviceFilePicker(logger: Logger): FilePicker {
  return {
    pickFile: async () => {
      // Providers report JSON as application/octet-stream, so no type is filtered.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory: true,
      });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      return {
        // asset.size is the provider's claim, and may be absent.
        byteCount: file.size,
        readBytes: () => file.bytes(),
        deleteCopy: () => {
          try {
            file.delete();
          } catch (error) {
            logger.logError(`Deleting "${asset.uri}" failed`, error);
          }
        },
      };
    },
  };
}
