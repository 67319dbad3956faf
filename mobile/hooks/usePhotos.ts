import { pathFor } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import { memo } from '@ymd/core/memo';
import type { ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';
import { t } from '@/lib/i18n';
import { type KeptPhoto, keptPhotoUri } from '@/services/device/photoFiles';
import type { Command } from '@/services/sync/command';
import { useQueue } from '@/stores/queue';
import { accessToken, account, useSession } from '@/stores/session';
import { save, write } from '@/stores/writes';
import { nameOf } from './nameOf';

/** Undefined leaves the photo as it is, and null removes it. */
export type PhotoChange = KeptPhoto | null | undefined;

const lastPhotoWrites = memo(
  (unsent: readonly Command[]) =>
    new Map(unsent.filter(({ route }) => route.startsWith('photos.')).map((each) => [each.params?.id, each])),
);

/** Queues the change behind the student's own writes, so that a failed upload never costs the record. */
export function savePhoto(studentId: string, change: PhotoChange): void {
  if (change === undefined) return;
  const params = { id: studentId };
  const name = nameOf('students.list', studentId);
  const { queue } = account();
  const earlier = lastPhotoWrites(queue.state().unsent).get(studentId);
  save(
    change === null
      ? write('photos.remove', { params }, t('photos.removing', { name }), { photoKey: null })
      : write('photos.upload', { params, photo: change }, t('photos.of', { name })),
  );
  if (earlier?.refusal) queue.discard([earlier]);
}

/** The student's photo that has not reached the server, if there is one. */
export function useUnsentPhoto(studentId: string | undefined): Command | undefined {
  const last = useQueue(({ unsent }) => lastPhotoWrites(unsent).get(studentId));
  return last?.photo ? last : undefined;
}

export function retryPhoto(upload: Command): void {
  account().queue.retry([upload]);
}

/** What to draw: a photo that is still on the device, else the server's. */
export function usePhotoSource(
  kept: KeptPhoto | undefined,
  key: string | null | undefined,
): { source: ImageSource | undefined; onError: () => Promise<void> } {
  const serverUrl = useSession((state) => state.serverUrl);
  const [retriedKey, setRetriedKey] = useState<string>();
  const retried = retriedKey === key;
  const source = useMemo((): ImageSource | undefined => {
    if (kept) return { uri: keptPhotoUri(kept) };
    if (!key) return undefined;
    return {
      uri: `${serverUrl}${pathFor(routes['media.get'], { key })}${retried ? '?again' : ''}`,
      headers: { Authorization: `Bearer ${accessToken()}` },
      cacheKey: key,
    };
  }, [kept, key, serverUrl, retried]);

  // The image loader sends its own request, so nothing renews an expired token for it. Any call of ours does.
  const onError = async (): Promise<void> => {
    if (kept || !key || retried) return;
    await account()
      .api.call('auth.me')
      .then(
        () => setRetriedKey(key),
        () => undefined,
      );
  };
  return { source, onError };
}
