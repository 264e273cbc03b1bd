import { describeShot } from '@/domain/exposure/describeInputs';
import { findMatchingSheet } from '@/domain/sheets/findMatchingSheet';
import { t } from '@/i18n';
import { addRecords } from '@/store/records/editRecords';
import type { AssistantInputs } from '@/types/assistant';
import type { CameraSettings } from '@/types/sheet';

import { openAttachToSession, openSheetEditor } from '../sheets/useSheetActions';
import { useAsyncAction } from '../useAsyncAction';
import { useCollection } from '../useRecords';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Saves a result as a sheet with its request. A result that is saved already is not saved again. */
export function useAdviceSheet(inputs: AssistantInputs, settings: CameraSettings) {
  const services = useServices();
  const showToast = useToast();
  const sheets = useCollection('sheets').items;
  const requests = useCollection('requests').byId;
  const savedSheetId = findMatchingSheet(inputs, settings, sheets, requests)?.id;

  async function addSheet(): Promise<string> {
    const requestId = services.generateId();
    const sheetId = services.generateId();
    // The request goes first, so that an interrupted write leaves no sheet without its request.
    await addRecords(services, [
      { collection: 'requests', draft: { ...inputs, id: requestId, result: settings } },
      { collection: 'sheets', draft: { ...settings, id: sheetId, name: describeShot(inputs), requestId } },
    ]);
    return sheetId;
  }

  // One action serves both buttons, so that pressing them together cannot save twice.
  const [saveSheet, isSaving] = useAsyncAction(async (nextStep: 'confirm' | 'attach') => {
    const sheetId = savedSheetId ?? (await addSheet());
    if (nextStep === 'attach') return openAttachToSession(sheetId);
    services.haptics.playSuccess();
    showToast({
      message: t('sheets.saved'),
      action: { label: t('sheets.rename'), onPress: () => openSheetEditor(sheetId) },
    });
  });

  return { savedSheetId, saveSheet, isSaving };
}
