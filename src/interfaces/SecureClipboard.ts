export interface SecureClipboard {
  /** Copies `text` as sensitive. The system clears it after `timeoutMs`; Android can be late. */
  writeSecret: (text: string, timeoutMs: number) => Promise<void>;
  /** Clears the clipboard if it still holds the text from `writeSecret`. */
  clearSecret: () => Promise<void>;
}
