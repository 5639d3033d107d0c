export type PickFileResult =
  | { status: 'success'; name: string; bytes: Uint8Array }
  | { status: 'cancelled' }
  | { status: 'tooLarge' };

export interface FilePicker {
  /** Reads a file that the user picks, and deletes the app's copy. Rejects when reading fails. */
  pickFile: (maxByteCount: number) => Promise<PickFileResult>;
}
