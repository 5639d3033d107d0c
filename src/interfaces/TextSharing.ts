/** Exports text that is not secret. */
export interface TextSharing {
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}
