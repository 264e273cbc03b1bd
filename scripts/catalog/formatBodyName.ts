import { removeBrandPrefix } from '@/domain/catalog/bodyNames';

import { rewriteName, type RewriteRule } from './rewriteName';

const OLYMPUS_RULES: RewriteRule[] = [
  [/^OM (?=Tough)| \/ EVOLT.*| iHS$/, ''],
  [/^(?=E-M\d)/, 'OM-D '],
  [/^(?=E-P)/, 'PEN '],
  [/^((?:OM-D E-M|OM-)\d+) (?=I)/, '$1 Mark '],
  [/III S$/, 'IIIs'],
];

/** Rules that turn both sources' spellings of a body into one display name. */
const RULES_BY_BRAND: Readonly<Record<string, RewriteRule[]>> = {
  Canon: [
    [/ \(\d+:\d+\)$/, ''],
    [/^EOS M50 II/, 'EOS M50 Mark II'],
    [/^Digital IXUS/i, 'IXUS'],
  ],
  Epson: [[/^RD-/, 'R-D']],
  Fujifilm: [[/^GFX 100/, 'GFX100']],
  Hasselblad: [[/^CFV (?:II )?(\w+)\/907X/, '907X $1']],
  Leica: [
    [/\(?Type? ?(\d+)\)?/, '(Typ $1)'],
    [/ \(Typ (3656|7323|1546)\)| Digital Camera/, ''],
    [/^D-LUX/, 'D-Lux'],
    [/^M-Monochrom/, 'M Monochrom'],
    [/^M-P$/, 'M-P (Typ 240)'],
    [/^X Vario$/, 'X Vario (Typ 107)'],
  ],
  Nikon: [
    [/^Z(\d+) (I+)$/, 'Z$1$2'],
    [/^Z(5|6|7|8|9|30|50|6II|7II|f)$/, 'Z $1'],
    [/^(D3|D4|D300)s$/, '$1S'],
    [/^(D2|D40)x/, '$1X'],
  ],
  Olympus: OLYMPUS_RULES,
  'OM System': OLYMPUS_RULES,
  Panasonic: [
    // The 2007 DSLR keeps its prefix, because a later compact is also called L10.
    [/^(Lumix )?DMC-L10$/, 'Lumix DMC-L10'],
    [/^(?:Lumix )?DM?C-(?!L10$)/, 'Lumix '],
    [/M2ES$/, 'IIE'],
    [/(M2|(?<=FZ1000)2)(X?)$/, ' II$2'],
    [/^(Lumix S\d\w?) II/, '$1II'],
  ],
  Pentax: [[/^(K-1|K-3(?= III)) (?=I)/, '$1 Mark ']],
  Samsung: [[/^GX(?=\d)/, 'GX-']],
  Sony: [
    [/^(Alpha )?(DSLR-|SLT-)?A(?=\d)|^Alpha (?=\d)/i, 'α'],
    [/^Alpha |^ILME-/, ''],
    [/^(Cyber-shot )?DSC-(?=RX|QX1$)/, ''],
    [/^(Cyber-shot )?DSC-/, 'Cyber-shot '],
    [/ Mark /, ' '],
  ],
};

export function formatBodyName(sourceName: string, brand: string): string {
  return rewriteName(removeBrandPrefix(sourceName, brand), RULES_BY_BRAND[brand]);
}
