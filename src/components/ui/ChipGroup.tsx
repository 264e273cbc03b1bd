import { View } from 'react-native';

import type { Choice } from '@/store/dialogStore';

import { Chip, ChipWrap } from './Chip';
import { FieldFrame } from './FieldFrame';

interface ChipGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  /** Also called for the selected chip, so that an optional field can clear itself. */
  onChange(value: Value): void;
  error?: string;
}

/** A labelled single choice. */
export function ChipGroup<Value>({ label, choices, value, onChange, error }: ChipGroupProps<Value>) {
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ChipWrap>
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              role="radio"
              label={choice.label}
              icon={choice.icon}
              isSelected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          ))}
        </ChipWrap>
      </View>
    </FieldFrame>
  );
}
