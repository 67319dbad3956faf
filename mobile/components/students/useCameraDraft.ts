import { useEffect, useEffectEvent } from 'react';
import type { ParentChanges } from '@/components/parents/ParentLinks';
import type { PhotoChange } from '@/hooks/usePhotos';
import { discardPhoto } from '@/services/device/photoFiles';
import { type PickedPhoto, recoverPhoto } from '@/services/device/photos';
import { cutOffDraft, forgetDraft, keepDraftDuring } from '@/stores/studentDraft';
import type { StudentValues } from './studentValues';

interface Unsaved {
  /** Only what was changed, so that another phone's edits to the rest are kept. */
  changes: Partial<StudentValues>;
  links: ParentChanges;
  photo: PhotoChange;
}

interface Options {
  studentId: string | null;
  unsaved: () => Unsaved;
  restore: (unsaved: Omit<Unsaved, 'photo'>) => void;
  setPhoto: (photo: PhotoChange) => void;
}

/** Brings a student's form and its new photo back, when Android closed the app while the camera was open. */
export function useCameraDraft({
  studentId,
  unsaved,
  restore,
  setPhoto,
}: Options): (picking: () => Promise<PickedPhoto>) => Promise<PickedPhoto> {
  const recover = useEffectEvent(async () => {
    const draft = cutOffDraft<Unsaved>(studentId);
    if (!draft) return;
    forgetDraft();
    restore(draft);
    // The picture that was being replaced may have gone with the old screen.
    if (draft.photo) discardPhoto(draft.photo);
    const picked = await recoverPhoto().catch(() => undefined);
    if (typeof picked === 'object') setPhoto(picked.photo);
  });
  useEffect(() => void recover(), []);
  return (picking) => keepDraftDuring({ studentId, form: unsaved() }, picking);
}
