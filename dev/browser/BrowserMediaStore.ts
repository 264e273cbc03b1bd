import { FakeMediaStore } from '../fakes/FakeMediaStore';

async function readAsDataUri(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Copies the content of a `blob:` URI, which a page reload invalidates. */
export class BrowserMediaStore extends FakeMediaStore {
  override async put(uri: string) {
    return super.put(uri.startsWith('blob:') ? await readAsDataUri(uri) : uri);
  }
}
