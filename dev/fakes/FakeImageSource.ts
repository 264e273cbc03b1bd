import type {
  CameraPermission,
  CaptureResult,
  ImageSource,
  PickedImage,
  PickOptions,
} from '@/services/ImageSource';
import type { InputFile } from '@/types/inputFile';

import { MemoryFile } from './MemoryFile';

export class FakeImageSource implements ImageSource {
  /** File contents by URI. */
  readonly files = new Map<string, Uint8Array>();
  /** What the user picks or captures next; an empty array cancels. */
  imagesToPick: PickedImage[] = [];
  pendingImages: PickedImage[] = [];
  cameraPermission: CameraPermission = 'undetermined';
  /** The user's answer to the camera permission prompt. */
  cameraPromptAnswer: Exclude<CameraPermission, 'undetermined'> = 'granted';
  pickError: Error | null = null;
  /** Awaited before each file is opened, to delay or suspend it. */
  beforeOpen: (uri: string) => Promise<void> = async () => {};

  /** Registers a file and returns it in the form that `imagesToPick` and `pendingImages` take. */
  addImage(
    bytes: Uint8Array,
    { fileName = 'photo.jpg', pickerExif = null }: Partial<Omit<PickedImage, 'uri'>> = {},
  ): PickedImage {
    const uri = `memory://images/${this.files.size}/${fileName}`;
    this.files.set(uri, bytes);
    return { uri, fileName, pickerExif };
  }

  pickFromLibrary(options?: PickOptions) {
    return this.pickImages(options);
  }

  pickFromFiles(options?: PickOptions) {
    return this.pickImages(options);
  }

  async getCameraPermission() {
    return this.cameraPermission;
  }

  async capturePhoto(): Promise<CaptureResult> {
    if (this.cameraPermission === 'undetermined' || this.cameraPermission === 'denied') {
      this.cameraPermission = this.cameraPromptAnswer;
    }
    if (this.cameraPermission !== 'granted') return { status: 'refused', permission: this.cameraPermission };
    const [image] = await this.pickImages();
    return image ? { status: 'captured', image } : { status: 'cancelled' };
  }

  async takePendingImages() {
    return this.pendingImages.splice(0);
  }

  async openFile(uri: string): Promise<InputFile> {
    await this.beforeOpen(uri);
    return new MemoryFile(await this.readBytes(uri));
  }

  protected async pickImages({ allowsMultiple = false }: PickOptions = {}): Promise<PickedImage[]> {
    if (this.pickError) throw this.pickError;
    return this.imagesToPick.slice(0, allowsMultiple ? undefined : 1);
  }

  protected async readBytes(uri: string): Promise<Uint8Array> {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }
}
