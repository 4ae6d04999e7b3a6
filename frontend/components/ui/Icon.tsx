import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, iconSizes, type IconName } from '../../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. The control or text beside it carries the label. */
export function Icon({ name, size = iconSizes.md, color = colors.textPrimary }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
