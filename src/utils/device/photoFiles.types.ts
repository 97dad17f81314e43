/** A picture that the camera or the picker has just handed over, in a place that will not last. */
export interface TemporaryPhoto {
  uri: string;
  /** True for a selfie that shows the face as a mirror would. */
  isMirrored: boolean;
}

/** The app's own photo folder. Photos are known by name, and are upright JPEGs with no metadata. */
export interface PhotoFiles {
  /** Stores the picture under `name`, and lets go of the temporary one. */
  keep(photo: TemporaryPhoto, name: string): Promise<void>;
  download(url: string, name: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** An address that `Image` can show, or null if the file is gone. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  /** Succeeds if the file is already gone. */
  remove(name: string): Promise<void>;
}

export const PHOTO_QUALITY = 0.85;
export const DOWNLOAD_TIMEOUT_MS = 20_000;
