export const MAX_PAGE_PIXELS = 2400;

export type CameraAccess = 'granted' | 'denied' | 'absent';

/** The user has refused access to the photo library. */
export class LibraryDeniedError extends Error {}

export interface ImageFile {
  path: string;
  width: number;
  height: number;
}

export interface CropLabels {
  title: string;
  confirm: string;
  cancel: string;
}

/** Paths are bare and temporary. Undefined means that the user cancelled. */
export interface Images {
  /** Asks for the permission when the system still allows asking. */
  requestCamera(): Promise<CameraAccess>;
  pickFromLibrary(): Promise<string | undefined>;
  /** Gives a new JPEG of at most MAX_PAGE_PIXELS a side. */
  crop(path: string, labels: CropLabels): Promise<ImageFile | undefined>;
  /** Removes the temporary files that picking and cropping have left. */
  cleanUp(): Promise<void>;
}
