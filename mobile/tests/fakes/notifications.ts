export const notifications = {
  allowed: true,
  granted: false,
  asked: false,
  scheduled: [] as any[],
  shown: [] as any[],
  lastResponse: null as object | null,
  listeners: new Set<() => void>(),
};
const mockCentre = notifications;

beforeEach(() => {
  Object.assign(notifications, {
    allowed: true,
    granted: false,
    asked: false,
    scheduled: [],
    shown: [],
    lastResponse: null,
  });
});

/** With no listener the app is not running, and finds the tap at its next launch. */
export function tapNotification() {
  notifications.lastResponse = { notification: notifications.shown.pop() };
  for (const listener of notifications.listeners) listener();
}

jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: mockCentre.granted, canAskAgain: !mockCentre.asked });
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: permission,
    requestPermissionsAsync: () => {
      Object.assign(mockCentre, { asked: true, granted: mockCentre.allowed });
      return permission();
    },
    scheduleNotificationAsync: async ({ content, trigger }: any) => {
      if (trigger.type !== 'date') mockCentre.shown.push(content);
      else if (trigger.date > Date.now() && mockCentre.scheduled.length < 64)
        mockCentre.scheduled.push({ ...content, date: trigger.date });
    },
    cancelAllScheduledNotificationsAsync: async () => void (mockCentre.scheduled = []),
    dismissAllNotificationsAsync: async () => void (mockCentre.shown = []),
    getLastNotificationResponse: () => mockCentre.lastResponse,
    clearLastNotificationResponse: () => void (mockCentre.lastResponse = null),
    addNotificationResponseReceivedListener: (listener: () => void) => {
      mockCentre.listeners.add(listener);
      return { remove: () => mockCentre.listeners.delete(listener) };
    },
  };
});
