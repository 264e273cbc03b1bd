import { getLightDetails } from '@/domain/exposure/lightTable';
import { t } from '@/i18n';
import { LIGHTS, type Light, type LightDetail } from '@/types/assistant';

import { ChipGroup } from '../ui/ChipGroup';
import { ChoiceGrid } from './ChoiceGrid';

export const LIGHT_ICONS = {
  sun: 'sunny-outline',
  overcast: 'cloudy-outline',
  shade: 'leaf-outline',
  indoor: 'bulb-outline',
  night: 'cloudy-night-outline',
  moon: 'moon-outline',
} as const;

interface LightDetailChipsProps {
  label?: string;
  details: readonly LightDetail[];
  value: LightDetail | undefined;
  /** Pressing the selected chip clears it. */
  onChange(lightDetail: LightDetail | undefined): void;
}

export function LightDetailChips({
  label = t('assistant.light.detail'),
  details,
  value,
  onChange,
}: LightDetailChipsProps) {
  if (details.length === 0) return null;
  return (
    <ChipGroup
      label={label}
      choices={details.map((detail) => ({ value: detail, label: t(`exposure.lightDetail.${detail}`) }))}
      value={value}
      onChange={(detail) => onChange(detail === value ? undefined : detail)}
    />
  );
}

interface LightPickerProps {
  light: Light | undefined;
  lightDetail: LightDetail | undefined;
  onChange(light: Light, lightDetail: LightDetail | undefined): void;
}

/** The six lights, and the details of the selected one. */
export function LightPicker({ light, lightDetail, onChange }: LightPickerProps) {
  return (
    <>
      <ChoiceGrid
        label={t('assistant.step.light')}
        choices={LIGHTS.map((value) => ({
          value,
          label: t(`exposure.light.${value}`),
          icon: LIGHT_ICONS[value],
        }))}
        value={light}
        onChange={(value) => onChange(value, undefined)}
      />
      {light && (
        <LightDetailChips
          details={getLightDetails(light)}
          value={lightDetail}
          onChange={(detail) => onChange(light, detail)}
        />
      )}
    </>
  );
}
