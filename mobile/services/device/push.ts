import { birthdayReminders, type Celebrant, type Reminder } from '@ymd/core/birthdays/upcoming';
import * as Notifications from 'expo-notifications';
import { clock } from '@/lib/clock';
import { t } from '@/lib/i18n';
import { runErrand } from './away';
import { readSecret, writeSecret } from './secrets';

export interface PushGateway {
  /** Asks for permission while the system still allows asking. Notifications are local, so there is no token. */
  register(): Promise<string | null>;
  /** Replaces every scheduled notification. `time` is `HH:mm` on the wall in `timeZone`. */
  schedule(birthdays: readonly Celebrant[], time: { time: string; timeZone: string }): void;
  /** Also reports the tap that launched the app. Answers with the way to stop listening. */
  onOpen(listener: () => void): () => void;
  permission(): Promise<'granted' | 'denied' | 'unsupported'>;
  /** Takes back what is scheduled and what is showing. */
  clear(): Promise<void>;
}

const CHANNEL = 'birthdays';
/** When the first notification of the last schedule was due. It outlasts a launch, as a tap on that very one is a launch. */
const FIRST_DUE = 'birthdayFirstDue';

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

let scheduled: string | undefined;
let work: Promise<unknown> = Promise.resolve();

/** Rebuilds take turns, or one would cancel half of another. A failed one is tried again by the next. */
function inTurn(task: () => Promise<void>): Promise<void> {
  const done = work.then(task);
  work = done.catch(() => (scheduled = undefined));
  return done;
}

function hand({ at, names }: Reminder): Promise<string> {
  const wait = at - clock.now();
  return Notifications.scheduleNotificationAsync({
    content: {
      title: t('birthdays.notification.title', { count: names.length }),
      body: t('birthdays.notification.body', { names: names.join(', ') }),
    },
    // The system drops a date in the past, and a trigger with only a channel fires at once.
    trigger:
      wait > 0
        ? {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: Date.now() + wait,
            channelId: CHANNEL,
          }
        : { channelId: CHANNEL },
  });
}

/** A daily trigger repeats fixed text, so each birthday gets a dated notification of its own. */
async function rebuild(reminders: Reminder[]): Promise<void> {
  const plan = JSON.stringify(reminders);
  if (plan === scheduled || (await push.permission()) !== 'granted') return;
  await Notifications.cancelAllScheduledNotificationsAsync();
  const givenBefore = Number(readSecret(FIRST_DUE));
  for (const reminder of reminders) {
    if (reminder.at > clock.now() || reminder.at !== givenBefore) await hand(reminder);
  }
  if (reminders[0]) writeSecret(FIRST_DUE, String(reminders[0].at));
  scheduled = plan;
}

export const push: PushGateway = {
  async register() {
    // Android shows its permission prompt only once there is a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('birthdays.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await runErrand(() => Notifications.requestPermissionsAsync());
    return null;
  },

  schedule(birthdays, { time, timeZone }) {
    void inTurn(() => rebuild(birthdayReminders(birthdays, time, timeZone, clock.now())));
  },

  onOpen(listener) {
    const open = (): void => {
      // The last tap is reported at every launch until it is cleared.
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) open();
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async permission() {
    return (await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  clear: () =>
    inTurn(async () => {
      scheduled = undefined;
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
};
