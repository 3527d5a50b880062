import { Directory, File, Paths } from 'expo-file-system';

import type { FilesService, OutgoingFile } from '@/services';

const EXPORT_DIRECTORY = 'exports';
/** expo-document-picker copies each picked file into this cache directory. */
const PICKER_DIRECTORY = 'DocumentPicker';

/** Writes `file` to the cache directory and returns its file:// URI. */
export function writeCacheFile({ name, content, encoding }: OutgoingFile): string {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

export const deviceFiles: FilesService = {
  readBytes: (uri) => new File(uri).bytes(),
  async clearCache() {
    for (const name of [EXPORT_DIRECTORY, PICKER_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
