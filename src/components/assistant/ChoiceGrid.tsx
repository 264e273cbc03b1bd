import { useWindowDimensions, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { Choice } from '@/store/dialogStore';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MIN_THREE_COLUMN_WIDTH = 310;

interface ChoiceGridProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Tiles for a single choice: three to a line, or two where they have descriptions or the text is large. */
export function ChoiceGrid<Value>({ label, choices, value, onChange }: ChoiceGridProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const isWide = choices.some(({ description }) => description) || width / fontScale < MIN_THREE_COLUMN_WIDTH;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            accessibilityHint={choice.description}
            onPress={() => {
              haptics.playTick();
              onChange(choice.value);
            }}
            style={[styles.tile, isWide && styles.wideTile]}
          >
            {isSelected && <View style={styles.selection} />}
            {choice.icon && <Icon name={choice.icon} size={26} color="accentText" />}
            <AppText variant="calloutStrong" color={isSelected ? 'accentText' : 'text'} align="center">
              {choice.label}
            </AppText>
            {!!choice.description && (
              <AppText variant="secondary" align="center">
                {choice.description}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 82,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  wideTile: {
    flexBasis: '45%',
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  selection: {
    position: 'absolute',
    inset: -1,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
