import type { ByteReader } from './ByteReader';
import type { TAG_TABLES } from './tags';

/** A region of a container. For a TIFF block, `type` is the kind of its first directory. */
export interface MetadataBlock {
  type: keyof typeof TAG_TABLES | 'xmp';
  reader: ByteReader;
}
