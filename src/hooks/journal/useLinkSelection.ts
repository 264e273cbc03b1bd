import { useState } from 'react';

import { addLinks, resolveIds } from '@/domain/journal/sessionLinks';
import { updateRecord } from '@/store/records/editRecords';
import type { Session, SessionLinks } from '@/types/session';

import { useAsyncAction } from '../useAsyncAction';
import { useCollection } from '../useRecords';
import { useServices } from '../useServices';

/** Returns the props of a picker that edits one list of links of `session`, and stores it when the picker closes. */
export function useLinkSelection(session: Session, field: keyof SessionLinks) {
  const services = useServices();
  const photosById = useCollection('photos').byId;
  const [isOpen, setIsOpen] = useState(false);
  const [originalIds, setOriginalIds] = useState(session[field]);
  const [selectedIds, setSelectedIds] = useState(originalIds);

  const [closeAndSave] = useAsyncAction(async () => {
    setIsOpen(false);
    // Only the user's own changes are applied, so a link that sync delivered meanwhile stays.
    const addedIds = selectedIds.filter((id) => !originalIds.includes(id));
    const removedIds = originalIds.filter((id) => !selectedIds.includes(id));
    if (addedIds.length + removedIds.length > 0) {
      await updateRecord(services, 'sessions', session.id, (latest) => {
        const reduced = { ...latest, [field]: latest[field].filter((id) => !removedIds.includes(id)) };
        return field === 'photoIds'
          ? addLinks(reduced, resolveIds(addedIds, photosById), [])
          : addLinks(reduced, [], addedIds);
      });
    }
    setOriginalIds(selectedIds);
  });

  function openPicker() {
    // The two differ after a failed save, and the picker then reopens with the user's selection.
    if (selectedIds === originalIds) {
      setOriginalIds(session[field]);
      setSelectedIds(session[field]);
    }
    setIsOpen(true);
  }

  return {
    openPicker,
    pickerProps: { isOpen, selectedIds, onChange: setSelectedIds, onClose: closeAndSave },
  };
}
