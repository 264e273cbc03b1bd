import { router } from 'expo-router';
import { useState } from 'react';

import { formatApertureRange, formatFocalRange, formatGearName } from '@/domain/gear/gearNames';
import { hasFixedLens, isMountCompatible } from '@/domain/gear/optics';
import { useDialogs } from '@/hooks/useDialogs';
import { useGearSelection } from '@/hooks/assistant/useGearSelection';
import { t } from '@/i18n';
import type { GearItem } from '@/types/gear';

import { CatalogSearch } from '../catalog/CatalogSearch';
import { describeSpecification } from '../catalog/describeSpecification';
import { BottomSheet } from '../ui/BottomSheet';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const KIND_ICONS = { body: 'camera-outline', lens: 'aperture-outline' } as const;

type PickedKind = keyof typeof KIND_ICONS;

function describeItem(item: GearItem, body: GearItem | undefined): string {
  const needsAdapter = item.kind === 'lens' && body && !isMountCompatible(body, item);
  return needsAdapter
    ? t('assistant.gear.otherMount', { mount: item.mount ?? '' })
    : describeSpecification(item);
}

/** Rows that change the assistant's body and lens, from the inventory or the catalogue. */
export function GearPicker() {
  const { body, lens, bodies, lenses, selectItem, addFromCatalog } = useGearSelection();
  const dialogs = useDialogs();
  // `kind` outlasts `isOpen`, for the sheet's exit animation.
  const [search, setSearch] = useState<{ kind: PickedKind; isOpen: boolean }>({
    kind: 'body',
    isOpen: false,
  });
  const closeSearch = () => setSearch({ ...search, isOpen: false });

  async function chooseItem(
    kind: PickedKind,
    items: readonly GearItem[],
    selectedItem: GearItem | undefined,
  ) {
    if (items.length === 0) return setSearch({ kind, isOpen: true });
    const choice = await dialogs.choose<GearItem | 'add'>({
      title: t(`assistant.gear.${kind}`),
      selectedValue: selectedItem,
      choices: [
        ...items.map((item) => ({
          value: item,
          label: formatGearName(item),
          description: describeItem(item, body),
          icon: KIND_ICONS[kind],
        })),
        {
          value: 'add',
          label: t(`assistant.gear.add.${kind}`),
          description: t('assistant.gear.addHint'),
          icon: 'add',
        },
      ],
    });
    if (choice === 'add') setSearch({ kind, isOpen: true });
    else if (choice) selectItem(choice);
  }

  function renderRow(kind: PickedKind, items: readonly GearItem[], item: GearItem | undefined) {
    const title = item
      ? formatGearName(item)
      : t(`assistant.gear.${items.length === 0 ? 'add' : 'choose'}.${kind}`);
    return (
      <ListRow
        aria-label={item ? `${t(`assistant.gear.${kind}`)}: ${title}` : title}
        icon={KIND_ICONS[kind]}
        title={title}
        subtitle={item ? describeItem(item, body) : t(`assistant.gear.generic.${kind}`)}
        trailing={
          <Icon
            name={items.length === 0 ? 'add' : 'chevron-down'}
            color={item ? 'textSecondary' : 'accentText'}
          />
        }
        onPress={() => chooseItem(kind, items, item)}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {renderRow('body', bodies, body)}
        {body && hasFixedLens(body) ? (
          <ListRow
            icon={KIND_ICONS.lens}
            title={t('assistant.gear.builtInLens')}
            subtitle={[
              t('assistant.gear.millimetres', { focalMm: formatFocalRange(body) ?? '' }),
              formatApertureRange(body),
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        ) : (
          renderRow('lens', lenses, lens)
        )}
      </ListGroup>
      <BottomSheet
        isOpen={search.isOpen}
        isFullHeight
        title={t(`assistant.gear.add.${search.kind}`)}
        onClose={closeSearch}
      >
        <CatalogSearch
          key={search.kind}
          kind={search.kind}
          preferredMount={search.kind === 'lens' ? body?.mount : undefined}
          onSelect={(entry) => {
            closeSearch();
            void addFromCatalog(entry);
          }}
          onCreateBlank={() => {
            closeSearch();
            router.navigate({ pathname: '/gear/edit', params: { kind: search.kind } });
          }}
        />
      </BottomSheet>
    </>
  );
}
