export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FilesService {
  /** Reads a file that the document picker returned. */
  readBytes(uri: string): Promise<Uint8Array>;
  /** Deletes every file that the app imported or exported from its cache directory. */
  clearCache(): Promise<void>;
}

export interface SharingService {
  /** Resolves when the share sheet closes, also if it was cancelled. */
  shareFile(file: OutgoingFile): Promise<void>;
}

export interface PhotosService {
  saveImage(file: OutgoingFile): Promise<'saved' | 'denied'>;
}
