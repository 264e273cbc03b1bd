import { getDocumentAsync } from 'expo-document-picker';

import type { PickedImage, PickOptions } from '@/services/ImageSource';

import { FakeImageSource } from '../fakes/FakeImageSource';

/** The library, the camera and Files all open a file input, unless `imagesToPick` is set. */
class BrowserImageSource extends FakeImageSource {
  protected override async pickImages(options: PickOptions = {}): Promise<PickedImage[]> {
    if (this.pickError || this.imagesToPick.length > 0) return super.pickImages(options);
    const { assets } = await getDocumentAsync({ multiple: options.allowsMultiple, base64: false });
    return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name, pickerExif: null }));
  }

  protected override async readBytes(uri: string) {
    if (this.files.has(uri)) return super.readBytes(uri);
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }
}

export function createBrowserImageSource(): FakeImageSource {
  return new BrowserImageSource();
}
