import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import { defineStore } from './defineStore';
import type { Deletion } from './records/deleteRecords';
import { loadRecords, updateRecord } from './records/editRecords';

export const ATTACHMENT_FIELDS = ['photos', 'receipts'] as const;

export type AttachmentField = (typeof ATTACHMENT_FIELDS)[number];

/** A picked image that is not in the `MediaStore` yet. */
export interface PickedAttachment {
  field: AttachmentField;
  uri: string;
}

interface PendingAttachment extends PickedAttachment {
  gearId: string;
  hasFailed: boolean;
}

/** Large enough to read a receipt. Re-encoding also drops the position that the camera recorded. */
const IMAGE_OPTIONS = { maxSizePx: 2400, quality: 0.85 };

export const getPendingAttachmentStore = defineStore(() =>
  createStore<{ pending: PendingAttachment[] }>(() => ({ pending: [] })),
);

/** Sets the state of an attachment; null removes it from the pending ones. */
function setPendingState(
  services: Services,
  gearId: string,
  { field, uri }: PickedAttachment,
  hasFailed: boolean | null,
) {
  getPendingAttachmentStore(services).setState(({ pending }) => {
    const others = pending.filter(
      (other) => other.gearId !== gearId || other.field !== field || other.uri !== uri,
    );
    return { pending: hasFailed === null ? others : [...others, { gearId, field, uri, hasFailed }] };
  });
}

export function discardAttachment(services: Services, gearId: string, attachment: PickedAttachment): void {
  setPendingState(services, gearId, attachment, null);
}

async function storeAttachment(
  services: Services,
  gearId: string,
  { field, uri }: PickedAttachment,
): Promise<void> {
  const resizedImage = await services.imageResizer.resizeToJpeg(uri, IMAGE_OPTIONS);
  const key = await services.mediaStore.put(resizedImage.uri);
  await services.documents.removeTemporaryFile(resizedImage.uri).catch(services.logError);
  try {
    await updateRecord(services, 'gear', gearId, (item) => ({ [field]: [...item[field], key] }));
  } catch (error) {
    await services.mediaStore.remove(key);
    throw error;
  }
}

/** Adds `attachments` to a saved item. Resolves to those that failed, which stay pending for a retry. */
export async function attachImages(
  services: Services,
  gearId: string,
  attachments: readonly PickedAttachment[],
): Promise<PickedAttachment[]> {
  for (const attachment of attachments) setPendingState(services, gearId, attachment, false);
  const failedAttachments: PickedAttachment[] = [];
  for (const attachment of attachments) {
    try {
      await storeAttachment(services, gearId, attachment);
      discardAttachment(services, gearId, attachment);
    } catch (error) {
      services.logError(error);
      setPendingState(services, gearId, attachment, true);
      failedAttachments.push(attachment);
    }
  }
  return failedAttachments;
}

/** Removes `key` from the item. Its file stays until `finalize`, and permanently if sync brings `key` back first. */
export async function detachImage(
  services: Services,
  gearId: string,
  field: AttachmentField,
  key: string,
): Promise<Deletion> {
  let index = 0;
  await updateRecord(services, 'gear', gearId, (item) => {
    index = item[field].indexOf(key);
    return { [field]: item[field].filter((otherKey) => otherKey !== key) };
  });
  return {
    async undo() {
      await updateRecord(services, 'gear', gearId, (item) => ({
        [field]: [...new Set([...item[field].slice(0, index), key, ...item[field].slice(index)])],
      }));
    },
    async finalize() {
      const item = (await loadRecords(services, 'gear')).find(({ id }) => id === gearId);
      if (!item?.[field].includes(key)) await services.mediaStore.remove(key);
    },
  };
}
