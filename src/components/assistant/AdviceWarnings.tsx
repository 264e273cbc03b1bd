import { View } from 'react-native';

import type { AdviceWarning, Remedy } from '@/domain/exposure/types';
import { translateMessage } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface AdviceWarningsProps {
  warnings: readonly AdviceWarning[];
  /** Without it, the remedies are not offered. */
  onApplyRemedy?(changes: Remedy['changes']): void;
}

export function AdviceWarnings({ warnings, onApplyRemedy }: AdviceWarningsProps) {
  const styles = useStyles();
  return warnings.map(({ type, title, message, remedies }) => (
    <View key={type} style={styles.warning}>
      <Banner tone="warning" title={translateMessage(title)} message={translateMessage(message)} />
      {onApplyRemedy && remedies.length > 0 && (
        <View style={styles.remedies}>
          {remedies.map(({ label, changes }) => (
            <Button
              key={label.key}
              label={translateMessage(label)}
              size="small"
              variant="tinted"
              onPress={() => onApplyRemedy(changes)}
              style={styles.remedy}
            />
          ))}
        </View>
      )}
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  warning: { borderRadius: radius.card, backgroundColor: colors.accentSurface },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  remedy: { flexGrow: 1, backgroundColor: colors.background },
}));
