import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../FileSharer';

export function createDeviceFileSharer(): FileSharer {
  const getDirectory = (): Directory => new Directory(Paths.cache, 'exports');
  return {
    shareImage: uri =>
      shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
    shareJson: async (fileName, content) => {
      const directory = getDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'application/json',
        UTI: 'public.json',
      });
    },
    deleteCachedFiles: async () => {
      const directory = getDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
