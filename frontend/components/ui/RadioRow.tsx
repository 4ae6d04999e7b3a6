import type { ReactNode } from 'react';

import { colors } from '../../theme';
import { Icon } from './Icon';
import { TouchableRow } from './Row';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect(): void;
  trailing?: ReactNode;
}

export function RadioRow({ title, subtitle, isSelected, onSelect, trailing }: RadioRowProps) {
  return (
    <TouchableRow
      role="radio"
      label={title}
      accessibilityHint={subtitle}
      isChecked={isSelected}
      onPress={() => onSelect()}
      title={title}
      titleVariant={subtitle ? 'bodyStrong' : 'body'}
      subtitle={subtitle}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? colors.accent : colors.textMuted}
        />
      }
      trailing={trailing}
    />
  );
}
