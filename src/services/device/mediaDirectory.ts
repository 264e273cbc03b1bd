import { Directory, Paths } from 'expo-file-system';

/** Returns the directory of the `MediaStore` files, and creates it when it is missing. */
export function getMediaDirectory(): Directory {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  return directory;
}
