import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useIsCompact } from '../../hooks/useIsCompact';
import { gradients, sizes, spacing } from '../../theme';

const CORNERS_PATH = [
  'M3 60V39A36 36 0 0 1 39 3h21',
  'M204 3h21a36 36 0 0 1 36 36v21',
  'M261 204v21a36 36 0 0 1-36 36h-21',
  'M60 261H39a36 36 0 0 1-36-36v-21',
].join('');

/** Four corners in the middle of the free space. Codes outside them are read too. */
export function Viewfinder() {
  const gradientId = useId();
  const [availableSize, setAvailableSize] = useState(0);
  const isCompact = useIsCompact();
  const size = Math.min(sizes.viewfinder, availableSize);
  const [startColor, middleColor, endColor] = gradients.viewfinder;
  return (
    <View
      aria-hidden
      style={[styles.area, !isCompact && styles.lowered]}
      onLayout={({ nativeEvent: { layout } }) =>
        setAvailableSize(Math.min(layout.width, layout.height))
      }
    >
      <Svg width={size} height={size} viewBox="0 0 264 264" fill="none" style={styles.corners}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={1} x2={1} y2={0}>
            <Stop offset={0.1} stopColor={startColor} />
            <Stop offset={0.55} stopColor={middleColor} />
            <Stop offset={0.9} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Path
          d={CORNERS_PATH}
          stroke={`url(#${gradientId})`}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.md },
  // The controls below are taller than the header. This centres the corners on the camera image.
  lowered: { marginTop: sizes.control },
  corners: { position: 'absolute' },
});
