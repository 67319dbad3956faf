import { useEffect, useEffectEvent } from 'react';
import type { ParentChanges } from '@/components/parents/ParentLinks';
import type { PhotoChange } from '@/hooks/usePhotos';
import { t } from '@/lib/i18n';
import { discardPhoto } from '@/services/device/photoFiles';
import { type PickedPhoto, recoverPhoto } from '@/services/device/photos';
import { toast } from '@/stores/overlays';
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

/** Brings a student's form back when Android closed the app for the camera, with the photo if that survived. */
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
    else toast(t('photos.lost'), { tone: 'info' });
  });
  useEffect(() => void recover(), []);
  return (picking) => keepDraftDuring({ studentId, form: unsaved() }, picking);
}
