import type { InputFile } from '@/types/inputFile';

export interface PickedImage {
  /** A copy in the cache directory, which the system can evict. `MediaStore.put` keeps it. */
  uri: string;
  fileName: string | null;
  /** The picker's own EXIF dictionary. An iPhone camera shot has its exposure only here. */
  pickerExif: Record<string, unknown> | null;
}

export interface PickOptions {
  allowsMultiple?: boolean;
}

/** `blocked`: refused, and only the system settings can change that. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export type CaptureResult =
  | { status: 'captured'; image: PickedImage }
  | { status: 'cancelled' }
  | { status: 'refused'; permission: 'denied' | 'blocked' };

/** Supplies original image files, with their metadata intact. */
export interface ImageSource {
  /** Needs no permission. Resolves to an empty array when the user cancels. */
  pickFromLibrary(options?: PickOptions): Promise<PickedImage[]>;
  /** Opens the system file picker, which reaches card readers. Resolves to an empty array when the user cancels. */
  pickFromFiles(options?: PickOptions): Promise<PickedImage[]>;
  /** Never prompts. */
  getCameraPermission(): Promise<CameraPermission>;
  /** Requests the camera permission, then opens the system camera. Rejects on a device without a camera. */
  capturePhoto(): Promise<CaptureResult>;
  /** Resolves, once, to the images of a pick that ended after Android destroyed the activity. */
  takePendingImages(): Promise<PickedImage[]>;
  /** Rejects when no file exists at `uri`. */
  openFile(uri: string): Promise<InputFile>;
}
