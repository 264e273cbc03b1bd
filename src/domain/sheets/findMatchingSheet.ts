import type { AssistantInputs, AssistantRequest } from '@/types/assistant';
import { SETTING_NAMES, type CameraSettings, type SettingsSheet } from '@/types/sheet';

const COMPARED_INPUTS = [
  'subject',
  'light',
  'lightDetail',
  'style',
  'bodyId',
  'lensId',
  'focalMm',
  'ndStops',
] as const;

function haveSameSettings(sheet: SettingsSheet, settings: CameraSettings): boolean {
  return SETTING_NAMES.every((name) => sheet[name] === settings[name]);
}

/** Returns the sheet that already holds `settings` for the same subject, light and gear. */
export function findMatchingSheet(
  inputs: AssistantInputs,
  settings: CameraSettings,
  sheets: readonly SettingsSheet[],
  requests: ReadonlyMap<string, AssistantRequest>,
): SettingsSheet | undefined {
  return sheets.find((sheet) => {
    const request = sheet.requestId === undefined ? undefined : requests.get(sheet.requestId);
    return (
      request &&
      haveSameSettings(sheet, settings) &&
      COMPARED_INPUTS.every((name) => request[name] === inputs[name])
    );
  });
}
