import type { SceneAnalysis } from '@/domain/scene/analyzeScene';
import type { SceneLabel } from '@/domain/scene/sceneLabels';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Chip, ChipWrap } from '../ui/Chip';
import { createLabelChoices } from './labelChoices';

const CANDIDATE_COUNT = 3;

interface SubjectPromptProps {
  analysis: SceneAnalysis;
  onChoose(label: SceneLabel): void;
  onShowAll(): void;
  onRetry(): void;
}

/** Asks for the subject when the models are unsure or failed. */
export function SubjectPrompt({ analysis, onChoose, onShowAll, onRetry }: SubjectPromptProps) {
  if (analysis.modelError) {
    return (
      <Banner
        tone="warning"
        title={t('scene.subject.failedTitle')}
        message={t('scene.subject.failedMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  const topLabels = analysis.candidates.slice(0, CANDIDATE_COUNT).map(({ label }) => label);
  return (
    <Card>
      <AppText variant="subheading" role="heading">
        {t('scene.subject.question')}
      </AppText>
      <ChipWrap>
        {createLabelChoices(topLabels).map(({ value, label, icon }) => (
          <Chip key={value} label={label} icon={icon} onPress={() => onChoose(value)} />
        ))}
        <Chip label={t('scene.subject.other')} onPress={onShowAll} />
      </ChipWrap>
    </Card>
  );
}
