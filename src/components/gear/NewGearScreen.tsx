import { createGearDraft } from '@/domain/catalog/createGearDraft';
import { useCatalog } from '@/hooks/useBundledData';
import { usePreference } from '@/hooks/usePreferences';
import type { GearKind } from '@/types/gear';

import { LoadingState } from '../ui/LoadingState';
import { GearEditor } from './GearEditor';

/** The gear form, prefilled from the catalogue entry `catalogId`, or blank. */
export function NewGearScreen({ kind = 'body', catalogId }: { kind?: GearKind; catalogId?: string }) {
  const catalog = useCatalog();
  const currency = usePreference('currency');
  if (catalogId !== undefined && !catalog) return <LoadingState />;
  const entry = catalog?.find(({ id }) => id === catalogId);
  return <GearEditor item={createGearDraft(entry ?? { kind, brand: '', model: '' }, currency)} />;
}
