import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '@/interfaces/Haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  playNotification: (outcome) => void notificationAsync(FEEDBACK_TYPES[outcome]),
};
