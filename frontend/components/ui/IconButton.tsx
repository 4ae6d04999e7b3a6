import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { fill: colors.control, border: colors.borderStrong, icon: colors.textPrimary },
  camera: { fill: colors.cameraControl, border: colors.borderStrong, icon: colors.textPrimary },
  selected: { fill: colors.selected, border: colors.selected, icon: colors.textOnAccent },
  plain: { fill: colors.transparent, border: colors.transparent, icon: colors.textPrimary },
};

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: number;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'filled',
  size = sizes.touchTarget,
}: IconButtonProps) {
  const palette = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: palette.fill, borderColor: palette.border },
      ]}
    >
      <Icon name={icon} color={palette.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
});
