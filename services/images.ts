export const MAX_PAGE_PIXELS = 2400;

export type CameraAccess = 'granted' | 'denied' | 'absent';

/** The user has refused access to the photo library. */
export class LibraryDeniedError extends Error {}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  path: string;
}

export interface JpegOptions {
  /** Of the longer side. */
  maxPixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface CropLabels {
  title: string;
  confirm: string;
  cancel: string;
}

/** Paths are bare, and those that it gives are temporary. Undefined means cancelled. */
export interface Images {
  /** Asks for the permission when the system still allows asking. */
  requestCamera(): Promise<CameraAccess>;
  /** Never asks. */
  isCameraGranted(): boolean;
  pickFromLibrary(): Promise<string | undefined>;
  /** At full size, in any format that `resize` reads. Empty when cancelled. */
  pickManyFromLibrary(): Promise<string[]>;
  /** Gives a new JPEG of at most MAX_PAGE_PIXELS a side. */
  crop(path: string, labels: CropLabels): Promise<ImageFile | undefined>;
  /**
   * Writes a new, upright JPEG with no rotation in its metadata, and never
   * enlarges. Rejects when the file is no image that the phone can read.
   */
  resize(
    path: string,
    toPath: string,
    options: JpegOptions,
  ): Promise<ImageSize>;
  /** Removes the temporary files that picking and cropping have left. */
  cleanUp(): Promise<void>;
}
