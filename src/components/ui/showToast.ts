import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { ButtonAction } from './Button';
import type { IconName } from './Icon';

const SHORT_VISIBILITY_MS = 3500;
const LONG_VISIBILITY_MS = 8000;

export interface ToastContent {
  message: string;
  outcome?: 'success' | 'error';
  icon?: IconName;
  action?: ButtonAction;
  /** Identifies the toast for `hideTaggedToast`. */
  tag?: string;
}

let latestTag: string | undefined;

export function hideToast(): void {
  Toast.hide();
}

/** Hides the current toast only if it has `tag`. */
export function hideTaggedToast(tag: string): void {
  if (latestTag === tag) hideToast();
}

export function showToast(content: ToastContent): void {
  latestTag = content.tag;
  const needsReaction = content.action !== undefined || content.outcome === 'error';
  Toast.show({
    type: 'card',
    props: { content },
    visibilityTime: needsReaction ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
