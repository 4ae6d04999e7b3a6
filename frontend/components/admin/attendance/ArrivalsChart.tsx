import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, gradients, sizes, spacing } from '../../../theme';
import { Text } from '../../ui';

const BAR_WIDTH_RATIO = 0.72;
const BAR_RADIUS = 3;
const BAR_OPACITY = 0.75;
const MIN_BAR_HEIGHT = 3;
const GRID_LINE_RATIOS = [0, 0.5, 1];

interface ArrivalsChartProps {
  /** One bar each. At least one is above zero. */
  values: number[];
  /** Spread evenly from the left edge to the right edge. */
  timeLabels: string[];
}

export function ArrivalsChart({ values, timeLabels }: ArrivalsChartProps) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...values);
  const slotWidth = width / values.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const [topColor, bottomColor] = gradients.progress;

  function renderGridLine(ratio: number) {
    const y = sizes.border / 2 + ratio * (sizes.chart - sizes.border);
    return <Line key={ratio} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
  }

  function renderBar(value: number, index: number) {
    if (value === 0) return null;
    const height = Math.max(MIN_BAR_HEIGHT, (sizes.chart * value) / maxValue);
    const isPeak = index === values.indexOf(maxValue);
    return (
      <Rect
        key={index}
        x={index * slotWidth + (slotWidth - barWidth) / 2}
        y={sizes.chart - height}
        width={barWidth}
        height={height}
        rx={BAR_RADIUS}
        fill={`url(#${gradientId})`}
        opacity={isPeak ? 1 : BAR_OPACITY}
      />
    );
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      <Svg width="100%" height={sizes.chart}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={0}
            y2={sizes.chart}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        {GRID_LINE_RATIOS.map(renderGridLine)}
        {values.map(renderBar)}
      </Svg>
      <View style={styles.axis}>
        {timeLabels.map((label, index) => (
          <Text key={index} variant="footnote" color="textMuted" isTabular style={styles.label}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
});
