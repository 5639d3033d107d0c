/** The app's own copy of a photo, in the cache directory. The receiver deletes it. */
export interface TemporaryPhoto {
  uri: string;
  deleteFile: () => void;
}
