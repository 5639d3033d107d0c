export interface DriveDirectory {
  uri: string;
  /** True for the phone's own storage, which is lost with the phone. */
  isOnDevice: boolean;
}

export interface DriveFile {
  /** Opaque. Android's document providers do not report a listed file's name. */
  fileId: string;
  byteCount: number;
}

export type SignInResult =
  { status: 'success'; directory: DriveDirectory } | { status: 'cancelled' };

/** The app's directory in the user's own drive. Each method rejects with a `DriveError`. */
export interface DriveStore {
  /** Asks the user for a location, starting at `previousDirectoryUri`. */
  signIn: (previousDirectoryUri?: string) => Promise<SignInResult>;
  /** Creates a file and returns its id. It never overwrites one. */
  put: (directoryUri: string, name: string, bytes: Uint8Array) => Promise<string>;
  list: (directoryUri: string) => Promise<DriveFile[]>;
  get: (fileId: string) => Promise<Uint8Array>;
  delete: (fileId: string) => Promise<void>;
}
