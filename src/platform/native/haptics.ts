import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '@/platform/haptics';

type EffectTriggers = Record<HapticEffect, () => Promise<void>>;

const IOS_TRIGGERS: EffectTriggers = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

// These follow the system's touch feedback setting, need no permission and exist from API 27.
const ANDROID_TRIGGERS: EffectTriggers = {
  light: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  medium: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  success: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
};

export const haptics: Haptics = {
  trigger(effect) {
    const triggers = Platform.OS === 'ios' ? IOS_TRIGGERS : ANDROID_TRIGGERS;
    void triggers[effect]();
  },
};
