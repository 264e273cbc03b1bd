import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

/** Says that the style comes from past sessions, for as long as the user has not chosen one. */
export function StyleNudge({ assistant: { draft, suggestedStyle, changeDraft } }: { assistant: Assistant }) {
  if (suggestedStyle === 'neutral' || draft.style !== undefined) return null;
  return (
    <Banner
      icon="star"
      title={t(`assistant.style.lean.${suggestedStyle}`, {
        shots: t(`assistant.style.shots.${draft.subject}`),
      })}
      action={{
        label: t('assistant.style.useNeutral'),
        variant: 'plain',
        onPress: () => changeDraft({ style: 'neutral' }),
      }}
    />
  );
}
