import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, colors } from '../theme';

/** The options of every stack. Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: isMotionReduced ? 'none' : 'simple_push',
    animationDuration: ANIMATION_DURATION_MS,
  };
}
