import { formatLensName, parseLensName } from '@/domain/catalog/parseLensName';

import type { LensfunItem } from './readLensfun';
import { rewriteName, type RewriteRule } from './rewriteName';

const BRANDS_BY_MAKER: Readonly<Record<string, string>> = {
  'Leica Camera AG': 'Leica',
  Meke: 'Meike',
  'Nikon Corporation': 'Nikon',
  'OM Digital Solutions': 'OM System',
  'Ricoh Imaging Company': 'Pentax',
  Schneider: 'Schneider-Kreuznach',
  Venus: 'Laowa',
};

const COMMON_RULES: RewriteRule[] = [
  [/\bAsph\b\.?/i, 'ASPH.'],
  [/\bMACRO\b/, 'Macro'],
  [/ (Macro )?1:[12]$| \(1:2\)$/, ' $1'],
  [/ ?[[(]IF[\])]/, ' IF'],
  [/Fish-?eye/i, 'Fisheye'],
];

const OLYMPUS_RULES: RewriteRule[] = [
  [/\bPro$/, 'PRO'],
  [/^M\.Zuiko Digital/, 'M.Zuiko'],
];

const RULES_BY_BRAND: Readonly<Record<string, RewriteRule[]>> = {
  Canon: [
    [/(\d) L\b/, '$1L'],
    [/^Lens /, ''],
  ],
  Fujifilm: [[/(\d)R /, '$1 R ']],
  'Konica Minolta': [[/^KM /, '']],
  Leica: [[/ \(\d+\/\d+\)/, '']],
  Minolta: [[/^Minolta\/Sony | \[New\]/, '']],
  Nikon: [
    [/ \d+$|Zoom-|^Lens /g, ''],
    [/(Micro|Fisheye|DC)-(?=Nikkor)/, '$1 '],
    [/VR (.*f\/\S+(?: \S*ED)?)(?<!^1 .*)/, '$1 VR'],
    [/Nikkor/, 'NIKKOR'],
  ],
  Olympus: OLYMPUS_RULES,
  'OM System': OLYMPUS_RULES,
  Pentax: [
    [/^(smc|HD) Pentax[ -]/i, '$1 '],
    [/^Pentax-/, ''],
  ],
  Sigma: [
    [/ (\| )?(\[?A\]?|Art)( 0\d\d)?$/, ' Art'],
    [/ (\| )?(C|Contemporary)( 0\d\d)?$/, ' Contemporary'],
    [/ (\| )?(S|Sports)( 0\d\d)?$/, ' Sports'],
  ],
  Sony: [[/ \(S[AE]L\w+\)|^(Minolta\/Sony )?AF |^Carl /g, '']],
  Tamron: [
    [/ \(?([ABF]\d{3})\w?\)?$/, ' ($1)'],
    [/Di-?(II+)/, 'Di $1'],
  ],
  Viltrox: [
    [/^(?=\d)/, 'AF '],
    [/ (XF|Z|E|FE|L)(\/\w+)*$/, ''],
    [/PRO$/, 'Pro'],
  ],
  Zeiss: [
    [/^Carl Zeiss /, ''],
    [/ ZF\.2$/, ''],
  ],
};

export function getLensBrand({ maker }: LensfunItem): string {
  return BRANDS_BY_MAKER[maker] ?? maker;
}

/** Returns the display name of a Lensfun lens without its brand, or null if it states no aperture. */
export function formatSourceLensName(lens: LensfunItem): string | null {
  const brand = getLensBrand(lens);
  // Lensfun's English names reorder the words of Nikon's product names.
  const sourceName = lens.exifName.startsWith('Nikon ') ? lens.exifName : lens.englishName;
  const parsedName = parseLensName(sourceName.replace(new RegExp(`^${brand} `, 'i'), ''));
  if (!parsedName?.optics.maxAperture) return null;
  return rewriteName(rewriteName(formatLensName(parsedName), COMMON_RULES), RULES_BY_BRAND[brand]);
}
