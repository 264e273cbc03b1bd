import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';
import { SUBJECTS } from '@/types/assistant';

import { ChoiceGrid } from './ChoiceGrid';
import { SUBJECT_ICONS } from './subjectIcons';

export function SubjectStep({ assistant }: { assistant: Assistant }) {
  return (
    <ChoiceGrid
      label={t('assistant.step.subject')}
      choices={SUBJECTS.map((value) => ({
        value,
        label: t(`exposure.subject.${value}`),
        icon: SUBJECT_ICONS[value],
      }))}
      value={assistant.inputs.subject}
      onChange={assistant.selectSubject}
    />
  );
}
