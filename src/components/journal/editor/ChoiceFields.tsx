import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { formatGearName, formatGearShortName } from '@/domain/gear/gearNames';
import { toggleId } from '@/domain/journal/sessionLinks';
import { useDialogs } from '@/hooks/useDialogs';
import { useCollection } from '@/hooks/useRecords';
import type { SessionForm } from '@/hooks/journal/useSessionForm';
import { t } from '@/i18n';
import { SUBJECTS } from '@/types/assistant';
import { GEAR_KINDS, type GearItem } from '@/types/gear';

import { SUBJECT_ICONS } from '../../assistant/subjectIcons';
import { Chip, ChipWrap } from '../../ui/Chip';
import { FieldFrame } from '../../ui/FieldFrame';
import { OptionSheet } from '../../ui/OptionSheet';
import { PickerField } from '../../ui/PickerField';
import { RatingCard } from '../RatingCard';

/** A larger inventory shows chips only for the chosen items, and the rest in a sheet. */
const MAX_GEAR_CHIP_COUNT = 12;

export function GenreField({ form: { control, setValue } }: { form: SessionForm }) {
  const dialogs = useDialogs();
  const genre = useWatch({ control, name: 'genre' });

  async function chooseGenre() {
    const choice = await dialogs.choose({
      title: t('journal.editor.genre'),
      choices: SUBJECTS.map((value) => ({
        value,
        label: t(`exposure.subject.${value}`),
        icon: SUBJECT_ICONS[value],
      })),
      selectedValue: genre,
    });
    if (choice) setValue('genre', choice);
  }

  return (
    <PickerField
      label={t('journal.editor.genre')}
      valueText={t(`exposure.subject.${genre}`)}
      onPress={chooseGenre}
    />
  );
}

export function RatingField({ form: { control, setValue } }: { form: SessionForm }) {
  const rating = useWatch({ control, name: 'rating' });
  return <RatingCard rating={rating ?? undefined} onChange={(value) => setValue('rating', value ?? null)} />;
}

function compareGear(left: GearItem, right: GearItem): number {
  return GEAR_KINDS.indexOf(left.kind) - GEAR_KINDS.indexOf(right.kind) || left.createdAt - right.createdAt;
}

/** Returns the short name of `item`, or its full name where another of `shownGear` has the same short one. */
function getChipLabel(item: GearItem, shownGear: readonly GearItem[]): string {
  const shortName = formatGearShortName(item);
  const isAmbiguous = shownGear.some((other) => other !== item && formatGearShortName(other) === shortName);
  return isAmbiguous ? formatGearName(item) : shortName;
}

export function GearField({ form: { control, setValue } }: { form: SessionForm }) {
  const gearIds = useWatch({ control, name: 'gearIds' });
  const { items } = useCollection('gear');
  const inventory = useMemo(() => [...items].sort(compareGear), [items]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLarge = inventory.length > MAX_GEAR_CHIP_COUNT;
  const shownGear = isLarge ? inventory.filter(({ id }) => gearIds.includes(id)) : inventory;
  const toggleGear = (id: string) => setValue('gearIds', toggleId(gearIds, id));
  return (
    <FieldFrame
      label={t('journal.gear.label')}
      hint={inventory.length === 0 ? t('journal.gear.empty') : undefined}
    >
      <ChipWrap>
        {shownGear.map((item) => (
          <Chip
            key={item.id}
            role="checkbox"
            label={getChipLabel(item, shownGear)}
            accessibilityLabel={formatGearName(item)}
            isSelected={gearIds.includes(item.id)}
            onPress={() => toggleGear(item.id)}
          />
        ))}
        {isLarge && <Chip icon="add" label={t('journal.gear.choose')} onPress={() => setIsSheetOpen(true)} />}
        {inventory.length === 0 && (
          <Chip icon="add" label={t('journal.gear.add')} onPress={() => router.push('/gear/add')} />
        )}
      </ChipWrap>
      {isLarge && (
        <OptionSheet
          isOpen={isSheetOpen}
          title={t('journal.gear.choose')}
          options={inventory.map((item) => ({ value: item.id, label: formatGearName(item) }))}
          checkedValues={gearIds}
          onPressOption={toggleGear}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
