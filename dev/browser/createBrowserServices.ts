import { randomUUID } from 'expo-crypto';

import { createFakeServices } from '../fakes/createFakeServices';
import { fakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeStorage } from '../fakes/FakeStorage';
import { BrowserMediaStore } from './BrowserMediaStore';
import { createBrowserDocuments } from './createBrowserDocuments';
import { createBrowserImageResizer } from './createBrowserImageResizer';
import { createBrowserImageSource } from './createBrowserImageSource';
import { createBrowserPrinter } from './createBrowserPrinter';
import { createBrowserSceneModels } from './createBrowserSceneModels';
import { PersistentMap } from './PersistentMap';

/** The fakes, with persistence, file inputs and the real scene models added. */
export async function createBrowserServices() {
  const fakeServices = createFakeServices(randomUUID);
  const mediaUrisByKey = await PersistentMap.open('media');
  return {
    ...fakeServices,
    dateTimePicker: fakeDateTimePicker,
    documents: createBrowserDocuments(mediaUrisByKey),
    imageResizer: createBrowserImageResizer(),
    imageSource: createBrowserImageSource(),
    logError: (error: unknown) => console.warn(error),
    mediaStore: new BrowserMediaStore(randomUUID, mediaUrisByKey),
    printer: createBrowserPrinter(),
    sceneModels: createBrowserSceneModels(),
    secureStorage: new FakeStorage(await PersistentMap.open('secure-storage')),
    storage: new FakeStorage(await PersistentMap.open('storage')),
  };
}
