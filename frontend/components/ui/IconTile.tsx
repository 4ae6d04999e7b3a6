import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, tones, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';

const SHAPES = {
  tile: { size: sizes.tile, radius: radii.tile, iconSize: iconSizes.sm },
  smallCircle: { size: sizes.iconCircleSmall, radius: radii.pill, iconSize: iconSizes.lg },
  circle: { size: sizes.iconCircle, radius: radii.pill, iconSize: iconSizes.xl },
};
const UNTINTED = { foreground: colors.textPrimary, background: colors.control };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  shape?: keyof typeof SHAPES;
}

export function IconTile({ icon, tone, shape = 'tile' }: IconTileProps) {
  const { size, radius, iconSize } = SHAPES[shape];
  const { foreground, background } = tone ? tones[tone] : UNTINTED;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: radius, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
