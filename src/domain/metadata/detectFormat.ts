import { hasSignature, readLatin1, readUint } from './bytes';
import type { PhotoFormat } from './photoMetadata';
import type { RawTags } from './tags';

/** Covers the longest `ftyp` box in use, that of an iOS 18 HDR photo. */
export const SIGNATURE_BYTES = 128;

const HEIF_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'mif2', 'msf1'];
const PENTAX_RAW_COMPRESSION = 65_535;

/** NEF, ARW, PEF and DNG share the TIFF signature; `refineTiffFormat` tells them apart. */
export type SignatureFormat = Exclude<PhotoFormat, 'NEF' | 'ARW' | 'PEF' | 'DNG'>;

function detectIsoMediaFormat(header: Uint8Array): SignatureFormat | null {
  const boxLength = Math.min(readUint(header, 0, 4), header.length);
  const brands: string[] = readLatin1(header, 8, boxLength - 8).match(/[^]{4}/g) ?? [];
  if (brands.includes('crx ')) return 'CR3';
  if (brands.includes('avif') || brands.includes('avis')) return 'AVIF';
  return brands.some((brand) => HEIF_BRANDS.includes(brand)) ? 'HEIF' : null;
}

/** File names are no guide: Android's picker names its HEIC and RAW copies `.jpeg`. */
export function detectFormat(header: Uint8Array): SignatureFormat | null {
  const startsWith = (...signatures: string[]) => signatures.some((text) => hasSignature(header, text));
  if (startsWith('\xFF\xD8\xFF')) return 'JPEG';
  if (hasSignature(header, 'ftyp', 4)) return detectIsoMediaFormat(header);
  if (startsWith('\x89PNG\r\n\x1A\n')) return 'PNG';
  if (startsWith('RIFF') && hasSignature(header, 'WEBP', 8)) return 'WebP';
  if (startsWith('FUJIFILMCCD-RAW')) return 'RAF';
  if (startsWith('IIRO', 'IIRS', 'MMOR')) return 'ORF';
  if (startsWith('IIU\0')) return 'RW2';
  if (startsWith('II*\0', 'MM\0*')) return hasSignature(header, 'CR\x02', 8) ? 'CR2' : 'TIFF';
  return null;
}

/** An exported TIFF keeps its camera's make, but has neither a raw sub-image nor a raw compression. */
export function refineTiffFormat(tags: RawTags): PhotoFormat {
  if (tags.DNGVersion !== undefined) return 'DNG';
  if (tags.Compression === PENTAX_RAW_COMPRESSION) return 'PEF';
  if (tags.SubIFDs === undefined) return 'TIFF';
  if (/^nikon/i.test(String(tags.Make))) return 'NEF';
  return /^sony/i.test(String(tags.Make)) ? 'ARW' : 'TIFF';
}
