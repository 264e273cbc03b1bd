/** Mount names by code. Bodies and lenses share these spellings; EF-S counts as EF, and RF-S as RF. */
export const MOUNTS = {
  E: 'Sony E',
  RF: 'Canon RF',
  Z: 'Nikon Z',
  X: 'Fujifilm X',
  MFT: 'Micro Four Thirds',
  L: 'L-Mount',
  G: 'Fujifilm G',
  XCD: 'Hasselblad X',
  M: 'Leica M',
  EF: 'Canon EF',
  F: 'Nikon F',
  K: 'Pentax K',
  A: 'Sony A',
  EFM: 'Canon EF-M',
  FT: 'Four Thirds',
  CX: 'Nikon 1',
  NX: 'Samsung NX',
  NXM: 'Samsung NX-M',
  SA: 'Sigma SA',
  Q: 'Pentax Q',
  P645: 'Pentax 645',
  S: 'Leica S',
} as const;

/** Mount names from current systems to discontinued ones. */
const MOUNT_ORDER: readonly string[] = Object.values(MOUNTS);

/** The lens mount that the maker's own adapter adds to a body mount. */
const ADAPTED_MOUNTS: Readonly<Record<string, string>> = {
  [MOUNTS.RF]: MOUNTS.EF,
  [MOUNTS.EFM]: MOUNTS.EF,
  [MOUNTS.Z]: MOUNTS.F,
  [MOUNTS.E]: MOUNTS.A,
  [MOUNTS.MFT]: MOUNTS.FT,
};

/** Returns a sort key that is lowest for current mounts and highest for unlisted ones. */
export function getMountRank(mount: string | undefined): number {
  const index = MOUNT_ORDER.indexOf(mount ?? '');
  return index === -1 ? MOUNT_ORDER.length : index;
}

export function getAdaptedMount(bodyMount: string | undefined): string | undefined {
  return ADAPTED_MOUNTS[bodyMount ?? ''];
}
