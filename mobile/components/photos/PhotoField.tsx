import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { type PhotoChange, usePhotoSource, useUnsentPhoto } from '@/hooks/usePhotos';
import { runErrand } from '@/services/device/away';
import { discardPhoto } from '@/services/device/photoFiles';
import { type PhotoSource, type PickedPhoto, pickPhoto } from '@/services/device/photos';
import { useQueue } from '@/stores/queue';

interface Props {
  student: Student | undefined;
  /** Hand it to `savePhoto` once the student is saved. */
  value: PhotoChange;
  onChange: (value: PhotoChange) => void;
  /** Runs the picker, so that the form can save itself first. */
  whileAway: (picking: () => Promise<PickedPhoto>) => Promise<PickedPhoto>;
}

const SIZE = 104;

export function PhotoField({ student, value, onChange, whileAway }: Props): ReactElement {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<'denied' | 'unreadable'>();
  const unsent = useUnsentPhoto(student?.id);
  const untouched = value === undefined;
  const photo = usePhotoSource(
    untouched ? unsent?.photo : (value ?? undefined),
    untouched ? student?.photoKey : null,
  );

  // A picture that was replaced, or whose form was abandoned, must not stay on the phone.
  useEffect(
    () => () => {
      if (value && !useQueue.getState().unsent.some((write) => write.photo === value)) discardPhoto(value);
    },
    [value],
  );

  const pick = async (source: PhotoSource): Promise<void> => {
    const picked = await whileAway(() => pickPhoto(source)).catch(() => 'unreadable' as const);
    setProblem(picked === 'denied' || picked === 'unreadable' ? picked : undefined);
    if (typeof picked === 'object') onChange(picked.photo);
  };

  return (
    <View className="gap-3">
      <View className="self-center" testID={photo.source && 'chosen-photo'}>
        {photo.source || student ? (
          <Avatar name={student ? displayName(student) : ''} size={SIZE} {...photo} />
        ) : (
          <View
            className="items-center justify-center rounded-full bg-fill"
            style={{ width: SIZE, height: SIZE }}
          >
            <Icon as={Camera} size={40} strokeWidth={1.5} />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          small
          variant="secondary"
          icon={Camera}
          label={t('photos.camera')}
          onPress={() => pick('camera')}
        />
        <Button
          small
          variant="secondary"
          icon={Images}
          label={t('photos.library')}
          onPress={() => pick('library')}
        />
        {photo.source && (
          <IconButton
            variant="destructive"
            icon={Trash}
            label={t('photos.remove')}
            onPress={() => onChange(student?.photoKey || unsent ? null : undefined)}
          />
        )}
      </View>
      {problem && (
        <Notice tone="warning" message={t(`photos.${problem}`)}>
          {problem === 'denied' && (
            <Button
              small
              variant="secondary"
              label={t('photos.openSettings')}
              onPress={() => runErrand(openSettings)}
            />
          )}
        </Notice>
      )}
    </View>
  );
}
