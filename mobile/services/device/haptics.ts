import * as Haptics from 'expo-haptics';

/** A phone with no vibration motor may refuse, which is no reason to fail the tap. */
const felt = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tap: (): void => felt(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void => felt(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => felt(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
