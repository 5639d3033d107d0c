export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharing {
  /** Resolves when the share sheet closes. Neither platform reports whether the file was saved. */
  shareFile: (file: SharedFile) => Promise<void>;
}
