import { router } from 'expo-router';
import { useState } from 'react';

import { createLightChanges } from '@/domain/exposure/assistantDraft';
import { openProScreen } from '@/hooks/navigation';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';

import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ConditionsEditor, describeSun } from './ConditionsEditor';

function describeConditions({ inputs: { sunElevationDeg, weather } }: Assistant): string {
  if (sunElevationDeg === undefined) return t('assistant.conditions.unknown');
  const cloudCoverPct = weather?.cloudCoverPct ?? null;
  const cloudText =
    cloudCoverPct === null
      ? t('assistant.conditions.noForecast')
      : t('assistant.conditions.cloudSummary', { percent: Math.round(cloudCoverPct) });
  return `${describeSun(sunElevationDeg)} · ${cloudText}`;
}

function OutsideNowRow({ assistant }: { assistant: Assistant }) {
  const { draft, inputs, liveSky, changeDraft } = assistant;
  const hasOwnSun = draft.conditions?.sunElevationDeg !== undefined;
  const title = t(hasOwnSun ? 'assistant.light.outsideEdited' : 'assistant.light.outsideNow');
  if (!hasOwnSun && !liveSky.location) {
    return (
      <ListRow
        icon="location-outline"
        title={title}
        subtitle={t('assistant.light.noLocation')}
        onPress={() => router.navigate('/locations')}
      />
    );
  }
  const isSelected = inputs.isOutsideNow === true && inputs.measuredEv100 === undefined;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon="partly-sunny-outline"
      title={title}
      subtitle={hasOwnSun ? undefined : liveSky.location?.label}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accentText' : 'textSecondary'}
        />
      }
      onPress={() =>
        changeDraft({
          ...createLightChanges(undefined),
          conditions: hasOwnSun ? draft.conditions : undefined,
        })
      }
    />
  );
}

/** The weather and solar time dimensions: self-filled and editable for Pro, locked otherwise. */
export function OutsideNowCard({ assistant }: { assistant: Assistant }) {
  const [isEditing, setIsEditing] = useState(false);
  if (!assistant.isPro) {
    return (
      <ListGroup>
        <ListRow
          aria-label={t('assistant.locked', { feature: t('assistant.light.outsideNow') })}
          icon="partly-sunny-outline"
          title={t('assistant.light.outsideNow')}
          subtitle={t('assistant.light.outsideLocked')}
          trailing={<Icon name="lock-closed" size={16} color="textSecondary" />}
          onPress={() => openProScreen('conditions')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <OutsideNowRow assistant={assistant} />
      <ListRow
        aria-expanded={isEditing}
        icon="options-outline"
        title={t('assistant.conditions.title')}
        subtitle={describeConditions(assistant)}
        trailing={<Icon name={isEditing ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />}
        onPress={() => setIsEditing(!isEditing)}
      />
      {isEditing && <ConditionsEditor assistant={assistant} />}
    </ListGroup>
  );
}
