import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

/** Returns whether height is scarce, because the window is low or the text is enlarged. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < sizes.compactHeight;
}
