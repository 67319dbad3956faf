import { useEffect } from 'react';
import { useBirthdayNotifications } from '@/hooks/useBirthdayNotifications';
import { useFirstHistoryEntry } from '@/hooks/useFirstHistoryEntry';
import { useMe } from '@/hooks/useMe';
import { reportCrashesAs } from '@/services/device/crashReports';
import { reopenDraft } from '@/stores/studentDraft';

/** What runs in the background for as long as someone is signed in. */
export function SignedInServices(): null {
  const { id } = useMe();
  useEffect(() => {
    reportCrashesAs(id);
    return () => reportCrashesAs(null);
  }, [id]);
  useBirthdayNotifications();
  useFirstHistoryEntry();
  useEffect(reopenDraft, []);
  return null;
}
