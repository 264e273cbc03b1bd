import { t } from '@/i18n';
import { SETTING_NAMES, type SheetSettings } from '@/types/sheet';

import { describeNdFilter } from '../exposure/describeInputs';
import {
  formatAperture,
  formatCompensation,
  formatIso,
  formatShutterDuration,
  formatWhiteBalance,
} from '../exposure/formatExposure';

export function describeSettings(settings: SheetSettings): Record<keyof SheetSettings, string> {
  const { metering, afMode } = settings;
  return {
    shutterS: formatShutterDuration(settings.shutterS),
    aperture: formatAperture(settings.aperture),
    iso: formatIso(settings.iso),
    metering: t(metering ? `exposure.metering.${metering}` : 'common.missingValue'),
    afMode: t(afMode ? `exposure.afMode.${afMode}` : 'common.missingValue'),
    whiteBalanceK: formatWhiteBalance(settings.whiteBalanceK),
    expComp: formatCompensation(settings.expComp),
  };
}

/** Returns plain text for sharing: `headerLines`, one line for each known setting, then `notes`. */
export function formatSettingsText(
  headerLines: readonly string[],
  settings: SheetSettings & { ndStops?: number },
  notes: readonly string[] = [],
): string {
  const texts = describeSettings(settings);
  const settingLines = SETTING_NAMES.filter((name) => settings[name] !== null).map(
    (name) => `${t(`exposure.setting.${name}`)}: ${texts[name]}`,
  );
  if (settings.ndStops) settingLines.push(`${t('exposure.ndFilter')}: ${describeNdFilter(settings.ndStops)}`);
  return [headerLines, settingLines, notes]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
