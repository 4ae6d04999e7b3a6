import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, gradients } from '../../theme';

export function BrandMark({ size }: { size: number }) {
  const gradientId = useId();
  const [startColor, middleColor, endColor] = gradients.brand;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill="none" aria-hidden>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={8}
          y1={56}
          x2={56}
          y2={8}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={0.6} stopColor={middleColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Path
        d="M11 57V29a21 21 0 0 1 42 0v28"
        stroke={`url(#${gradientId})`}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="m23 37 7 7 12-14"
        stroke={colors.textPrimary}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
