import type { TemporaryPhoto } from './TemporaryPhoto';

export interface PhotoPicker {
  /** Needs no permission. Resolves null when the user cancels. */
  pickPhoto: () => Promise<TemporaryPhoto | null>;
}
