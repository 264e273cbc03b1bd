import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod/v3';

import { MOUNTS } from '@/domain/catalog/mounts';

export interface LensfunItem {
  maker: string;
  /** The spelling that Lensfun matches against metadata. */
  exifName: string;
  englishName: string;
  /** Empty for a fixed-lens camera and for its lens. */
  mounts: string[];
  /** For a lens, the crop factor of the camera that it was calibrated on. */
  cropFactor: number;
}

const MOUNT_SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/^Canon EF-S$/, MOUNTS.EF],
  [/^Nikon F/, MOUNTS.F],
  [/^Nikon CX$/, MOUNTS.CX],
  [/^(Sony Alpha|Minolta AF)$/, MOUNTS.A],
  [/^Minolta M[CD]?$/, 'Minolta SR'],
  [/^Penta[xk] K/, MOUNTS.K],
  [/^Pentax 645/, MOUNTS.P645],
  [/^Micro 4\/3/, MOUNTS.MFT],
  [/^4\/3 System$/, MOUNTS.FT],
  [/^Leica L$/, MOUNTS.L],
  [/^Samsung NX mini$/, MOUNTS.NXM],
  [/^Sigma$/, MOUNTS.SA],
  [/^M39/, 'M39'],
];

const translatedTextSchema = z.array(z.union([z.string(), z.object({ text: z.string(), lang: z.string() })]));
const itemSchema = z.object({
  maker: translatedTextSchema,
  model: translatedTextSchema,
  mount: z.array(z.string()),
  cropfactor: z.coerce.number(),
});
const fileSchema = z.object({
  lensdatabase: z.object({ camera: z.array(itemSchema).default([]), lens: z.array(itemSchema).default([]) }),
});

const parser = new XMLParser({
  ignoreAttributes: (name) => name !== 'lang',
  attributeNamePrefix: '',
  textNodeName: 'text',
  parseTagValue: false,
  isArray: (name) => ['camera', 'lens', 'maker', 'model', 'mount'].includes(name),
});

function getText(translations: z.infer<typeof translatedTextSchema>, lang?: string): string {
  const translation = translations
    .filter((item) => typeof item !== 'string')
    .find((item) => item.lang === lang);
  return translation?.text ?? translations.find((item) => typeof item === 'string') ?? '';
}

function toLensfunItem({ maker, model, mount, cropfactor }: z.infer<typeof itemSchema>): LensfunItem {
  // Lensfun starts the mount name of a fixed lens with a lower-case letter.
  const mounts = mount
    .filter((name) => !/^[a-z]/.test(name))
    .map((name) => MOUNT_SPELLINGS.find(([pattern]) => pattern.test(name))?.[1] ?? name);
  return {
    maker: getText(maker),
    exifName: getText(model),
    englishName: getText(model, 'en'),
    mounts: [...new Set(mounts)],
    cropFactor: cropfactor,
  };
}

/** Reads every XML file of the Lensfun database in `directory`. */
export function readLensfun(directory: string): { cameras: LensfunItem[]; lenses: LensfunItem[] } {
  const databases = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.xml') && fileName !== 'generic.xml')
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .map((xml) => fileSchema.parse(parser.parse(xml)).lensdatabase);
  return {
    cameras: databases.flatMap(({ camera }) => camera.map(toLensfunItem)),
    lenses: databases.flatMap(({ lens }) => lens.map(toLensfunItem)),
  };
}
