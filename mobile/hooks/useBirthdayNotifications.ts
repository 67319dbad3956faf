import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { push } from '@/services/device/push';
import { onWipe } from '@/stores/session';
import { useMinistry } from './useMe';
import { usePreference } from './usePreference';
import { useStudents } from './useStudents';

interface BirthdaySetting {
  on: boolean;
  /** `HH:mm` on the ministry's wall. */
  time: string;
}

const DEFAULT_SETTING: BirthdaySetting = { on: true, time: '08:00' };

/** Null until it has been read. */
export const usePushPermission = create<Awaited<ReturnType<typeof push.permission>> | null>(() => null);

const readPermission = async (): Promise<void> => usePushPermission.setState(await push.permission(), true);

export async function askToNotify(): Promise<void> {
  await push.register();
  await readPermission();
}

onWipe(push.clear);

export function useBirthdaySetting(): [BirthdaySetting, (setting: BirthdaySetting) => void] {
  return usePreference('birthdayNotification', DEFAULT_SETTING);
}

/** Keeps the scheduled notifications in step with the roster, and opens the birthday list on a tap. */
export function useBirthdayNotifications(): void {
  const { data: students } = useStudents();
  const { timeZone } = useMinistry();
  const [{ on, time }] = useBirthdaySetting();
  const permission = usePushPermission();

  useEffect(() => push.onOpen(() => router.navigate('/birthdays')), []);

  // The system's question waits until there is a birthday to tell of.
  const wanted = on && students?.some(({ birthDate }) => birthDate !== null);
  useEffect(() => void (wanted && askToNotify()), [wanted]);

  useEffect(() => {
    if (!students) return;
    const schedule = (): void => push.schedule(on ? students : [], { time, timeZone });
    schedule();
    const waking = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void readPermission();
      schedule();
    });
    return () => waking.remove();
  }, [students, on, time, timeZone, permission]);
}
