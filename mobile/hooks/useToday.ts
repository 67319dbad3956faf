import type { Day } from '@ymd/core/calendar/days';
import { dayOf } from '@ymd/core/calendar/zones';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { clock } from '@/lib/clock';
import { useSession } from '@/stores/session';
import { currentProfile } from './useMe';

const CHECK_MS = 30_000;

const useDay = create<Day | null>(() => null);

/** Today on the ministry's wall, by the corrected clock, for use outside a render. */
export function currentDay(): Day {
  return dayOf(clock.now(), currentProfile().ministry.timeZone);
}

/** Today on the ministry's wall. It turns over at midnight. */
export function useToday(): Day {
  return useDay() ?? currentDay();
}

/** Keeps `useToday` right with one timer for the whole app. */
export function useDayKeeper(): void {
  const timeZone = useSession((state) => state.profile?.ministry.timeZone);
  useEffect(() => {
    const check = (): void => useDay.setState(currentDay(), true);
    check();
    const timer = setInterval(check, CHECK_MS);
    const waking = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      waking.remove();
      useDay.setState(null, true);
    };
  }, [timeZone]);
}
