import type { FakeServices } from '../dev/fakes/createFakeServices';
import { createJpegFile } from './fixtures/photoFiles';
import type { PhotoTags } from './fixtures/photos/exif';
import { press } from './renderApp';

/** On the import screen, picks one generated JPEG from the library for each element of `tagSets`. */
export async function pickPhotos({ imageSource }: FakeServices, ...tagSets: PhotoTags[]): Promise<void> {
  imageSource.imagesToPick = tagSets.map((tags, index) =>
    imageSource.addImage(createJpegFile(tags), { fileName: `DSC_000${index + 1}.JPG` }),
  );
  await press('Choose from library');
}
