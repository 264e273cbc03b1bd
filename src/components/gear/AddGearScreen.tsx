import { router } from 'expo-router';

import { t } from '@/i18n';
import type { GearKind } from '@/types/gear';

import { CatalogSearch } from '../catalog/CatalogSearch';
import { StackScreen } from '../ui/Screen';

/** Searches the catalogue, or only its entries of `kind`, for an entry that prefills the gear form. */
export function AddGearScreen({ kind }: { kind: GearKind | undefined }) {
  function openForm(params: { kind?: GearKind; catalogId?: string }) {
    router.replace({ pathname: '/gear/edit', params });
  }

  return (
    <StackScreen title={t('gear.add')} dismissal="close" isScrollable={false}>
      <CatalogSearch
        kind={kind}
        onSelect={({ id }) => openForm({ catalogId: id })}
        onCreateBlank={() => openForm({ kind })}
      />
    </StackScreen>
  );
}
