import type { NativeStackNavigationOptions } from 'expo-router';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, colors, sizes } from '../theme';

/** The options of every stack. Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= sizes.tabletWidth;
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: isMotionReduced ? 'none' : 'simple_push',
    animationDuration: ANIMATION_DURATION_MS,
    // Overrides the Android manifest, which cannot tell a tablet from a phone.
    orientation: isTablet ? 'default' : 'portrait_up',
  };
}
