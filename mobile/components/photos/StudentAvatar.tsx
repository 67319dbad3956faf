import { displayName, type Named } from '@ymd/core/people/names';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { usePhotoSource, useUnsentPhoto } from '@/hooks/usePhotos';

interface Props {
  student: Named & { id: string; photoKey?: string | null };
  size?: number;
}

/** A student's photo or initials, with a badge while a new photo has not reached the server. */
export function StudentAvatar({ student, size = 44 }: Props): ReactElement {
  const { t } = useTranslation();
  const unsent = useUnsentPhoto(student.id);
  const photo = usePhotoSource(unsent?.photo, student.photoKey);
  return (
    <View testID={photo.source && 'student-photo'}>
      <Avatar name={displayName(student)} size={size} recyclingKey={student.id} {...photo} />
      {unsent && (
        <View
          accessible
          role="img"
          aria-label={t('photos.notSent')}
          className="absolute -bottom-0.5 -right-0.5 h-5 w-5 items-center justify-center rounded-full bg-gold"
        >
          <Icon as={RefreshCw} size={12} tone="on-gold" strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}
