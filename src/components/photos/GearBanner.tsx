import { StyleSheet } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { createGearDraft } from '@/domain/catalog/createGearDraft';
import { formatGearName } from '@/domain/gear/gearNames';
import type { GearSuggestion } from '@/domain/photos/photoGear';
import { type GearAddition, useAddSuggestedGear } from '@/hooks/useAddSuggestedGear';
import { useDialogs } from '@/hooks/useDialogs';
import { usePreference } from '@/hooks/usePreferences';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const MAX_CANDIDATE_COUNT = 30;

interface GearBannerProps {
  suggestions: readonly GearSuggestion[];
  /** Stored photos are linked without it; a screen with an unstored photo keeps the id. */
  onLinked?(gearId: string): void;
}

function getTitle(additions: readonly GearAddition[]): string {
  const kinds = additions.map(({ gear }) => gear.kind).join();
  if (kinds === 'body') return t('photo.gear.newBody');
  if (kinds === 'lens') return t('photo.gear.newLens');
  return kinds === 'body,lens'
    ? t('photo.gear.newBodyAndLens')
    : t('photo.gear.newItems', { count: additions.length });
}

function toChoice(addition: GearAddition): Choice<GearAddition> {
  const { gear } = addition;
  return {
    value: addition,
    label: formatGearName(gear),
    description: 'id' in gear ? t('photo.gear.owned') : gear.mount,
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

  const chooseLabel = t(additions.length > 1 ? 'photo.gear.chooseItem' : 'photo.gear.chooseLens');
  return (
    <>
      {additions.length > 0 && (
        <Banner
          tone="accent"
          title={getTitle(additions)}
          message={additions.map(({ gear }) => formatGearName(gear)).join('\n')}
          action={{ label: t('photo.gear.add'), isLoading: isAdding, onPress: () => addGear(additions) }}
        />
      )}
      {(additions.length > 1 || hasAlternatives) && (
        <Button
          variant="plain"
          size="small"
          label={chooseLabel}
          style={styles.link}
          onPress={() =>
            chooseGear(
              chooseLabel,
              additions.map(({ suggestion }) => suggestion),
            )
          }
        />
      )}
      {unnamedLens && (
        <Banner
          tone="accent"
          title={t('photo.gear.unnamedLensTitle')}
          message={t('photo.gear.unnamedLensMessage')}
          action={{
            label: t('photo.gear.unnamedLensAction'),
            variant: 'secondary',
            onPress: () => chooseGear(t('photo.gear.unnamedLensTitle'), [unnamedLens]),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -CARD_GAP } });
