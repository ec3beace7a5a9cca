import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** Each feels different, since the scorer's eyes are on the court. */
const FEELS = {
  recorded: () => impactAsync(ImpactFeedbackStyle.Medium),
  undone: () => notificationAsync(NotificationFeedbackType.Warning),
  failed: () => notificationAsync(NotificationFeedbackType.Error),
  attention: () => notificationAsync(NotificationFeedbackType.Success),
};

export const buzz = (feel: keyof typeof FEELS) => void FEELS[feel]();
