import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { SceneLabel } from '@/domain/scene/sceneLabels';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { describeSubject } from './describeSubject';
import { LABEL_ICONS } from './labelChoices';

interface SubjectButtonProps {
  /** Null while the subject is undecided. */
  label: SceneLabel | null;
  /** Undefined for a subject that the user chose. */
  confidence: number | undefined;
  onPress(): void;
}

export function SubjectButton({ label, confidence, onPress }: SubjectButtonProps) {
  const styles = useStyles();
  const subject = label ? describeSubject(label, confidence) : t('scene.subject.choose');
  return (
    <Touchable
      aria-label={label ? t('scene.subject.change', { subject }) : subject}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={label ? LABEL_ICONS[label] : 'help-circle-outline'} size={17} color="onAccent" />
      <AppText variant="calloutStrong" color="onAccent" style={styles.text}>
        {subject}
      </AppText>
      <Icon name="chevron-down" size={15} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  text: { flexShrink: 1 },
}));
