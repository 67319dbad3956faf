import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useOnline } from '@/hooks/useOnline';
import { useQueue } from '@/stores/queue';

/** A write that is on its way shows no banner, which would move the roll under a finger at every tap. */
const STUCK_MS = 8000;

function useStuck(): boolean {
  const oldest = useQueue(({ pending }) => pending[0]?.id);
  const [stuck, setStuck] = useState<string>();
  useEffect(() => {
    const timer = oldest ? setTimeout(() => setStuck(oldest), STUCK_MS) : undefined;
    return () => clearTimeout(timer);
  }, [oldest]);
  return oldest !== undefined && stuck === oldest;
}

const open = (): void => router.navigate('/attention');

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const stuck = useStuck();
  const count = useQueue(({ unsent }) => unsent.length);
  const refused = useQueue((state) => state.refused.length);

  if (!online) {
    const message = count > 0 ? t('sync.banner.offlineUnsent', { count }) : t('sync.banner.offline');
    return <Banner icon={CloudOff} message={message} urgent={refused > 0} onPress={open} />;
  }
  if (refused > 0)
    return (
      <Banner
        urgent
        icon={TriangleAlert}
        message={t('sync.banner.refused', { count: refused })}
        onPress={open}
      />
    );
  return stuck ? (
    <Banner icon={CloudUpload} message={t('sync.banner.unsent', { count })} onPress={open} />
  ) : null;
}
