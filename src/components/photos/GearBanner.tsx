import { createGearDraft } from '@/domain/catalog/createGearDraft';
import { formatGearName } from '@/domain/gear/gearNames';
import type { GearSuggestion } from '@/domain/photos/photoGear';
import { type GearAddition, useAddSuggestedGear } from '@/hooks/photos/useAddSuggestedGear';
import { useDialogs } from '@/hooks/useDialogs';
import { usePreference } from '@/hooks/usePreferences';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';

import { GEAR_KIND_ICONS } from '../gear/gearKindIcons';
import { Banner } from '../ui/Banner';
import { NewGearCard } from './NewGearCard';

const MAX_CANDIDATE_COUNT = 30;

interface GearBannerProps {
  suggestions: readonly GearSuggestion[];
  /** Stored photos are linked without it; a screen with an unstored photo keeps the id. */
  onLinked?(gearId: string): void;
}

function describeOption({ gear, suggestion }: GearAddition): string | undefined {
  if ('id' in gear) return t('photo.gear.owned');
  return gear === suggestion.draft && suggestion.candidates.length > 0
    ? t('photo.gear.namedInPhoto')
    : gear.mount;
}

function toChoice(addition: GearAddition): Choice<GearAddition> {
  const { gear } = addition;
  return {
    value: addition,
    icon: GEAR_KIND_ICONS[gear.kind],
    label: formatGearName(gear),
    description: describeOption(addition),
  };
}

/** Offers all missing gear in one tap, and a list for adding one item or naming an ambiguous lens. */
export function GearBanner({ suggestions, onLinked }: GearBannerProps) {
  const dialogs = useDialogs();
  const currency = usePreference('currency');
  const { items: inventory } = useCollection('gear');
  const [addGear, isAdding] = useAddSuggestedGear(onLinked);

  const additions = suggestions.flatMap((suggestion) =>
    suggestion.draft ? [{ suggestion, gear: suggestion.draft }] : [],
  );
  const unnamedLens = suggestions.find(({ draft }) => draft === null);
  const hasAlternatives = suggestions.some(({ draft, candidates }) => draft && candidates.length > 0);

  function listOptions(suggestion: GearSuggestion): GearAddition[] {
    const { draft, candidates } = suggestion;
    const candidateDrafts = candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((entry) => ({ ...createGearDraft(entry, currency), serial: draft?.serial }));
    const firstOptions = draft ? [draft] : inventory.filter(({ kind }) => kind === 'lens');
    return [...firstOptions, ...candidateDrafts].map((gear) => ({ suggestion, gear }));
  }

  async function chooseGear(title: string, offeredSuggestions: readonly GearSuggestion[]) {
    const addition = await dialogs.choose({
      title,
      choices: offeredSuggestions.flatMap(listOptions).map(toChoice),
    });
    if (addition) await addGear([addition]);
  }

  const chooseNamedGear = () =>
    chooseGear(
      t('photo.gear.chooseItem'),
      suggestions.filter(({ draft }) => draft !== null),
    );
  return (
    <>
      {additions.length > 0 && (
        <NewGearCard
          drafts={additions.map(({ gear }) => gear)}
          isAdding={isAdding}
          onAdd={() => addGear(additions)}
          onChoose={additions.length > 1 || hasAlternatives ? chooseNamedGear : undefined}
        />
      )}
      {unnamedLens && (
        <Banner
          tone="accent"
          title={t('photo.gear.unnamedLensTitle')}
          message={t('photo.gear.unnamedLensMessage')}
          action={{
            label: t('photo.gear.unnamedLensAction'),
            onPress: () => chooseGear(t('photo.gear.unnamedLensTitle'), [unnamedLens]),
          }}
        />
      )}
    </>
  );
}
