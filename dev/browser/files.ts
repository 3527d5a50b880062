import type { FilesService, OutgoingFile, PhotosService, SharingService } from '@/services';

function downloadFile({ name, mimeType, content, encoding }: OutgoingFile): void {
  const part = encoding === 'base64' ? Uint8Array.fromBase64(content) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFiles: FilesService = {
  // The document picker returns a blob: URL.
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  // A browser keeps no copies of imported or downloaded files.
  clearCache: async () => undefined,
};

export const browserSharing: SharingService = { shareFile: async (file) => downloadFile(file) };

export function createBrowserPhotos(isDenied: boolean): PhotosService {
  return {
    async saveImage(file) {
      if (isDenied) return 'denied';
      downloadFile(file);
      return 'saved';
    },
  };
}
