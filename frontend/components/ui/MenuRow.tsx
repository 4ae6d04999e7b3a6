import type { ReactNode } from 'react';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { colors, iconSizes, type IconName } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { TouchableRow } from './Row';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
  /** Replaces the chevron. Pass null for a row that opens no screen. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function Chevron() {
  return <Icon name="chevron-forward" size={iconSizes.sm} color={colors.textMuted} />;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  onPress,
  trailing = <Chevron />,
  isDestructive = false,
}: MenuRowProps) {
  const hasLargeText = useHasLargeText();
  return (
    <TouchableRow
      label={title}
      accessibilityHint={subtitle}
      title={title}
      titleColor={isDestructive ? 'textDanger' : undefined}
      subtitle={subtitle}
      leading={
        !hasLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : undefined} />
      }
      trailing={trailing}
      onPress={() => onPress()}
    />
  );
}
