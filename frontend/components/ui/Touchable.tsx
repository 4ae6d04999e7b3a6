import { use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '../../theme';
import { KeyboardFocusContext } from './KeyboardFocusContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'children'> {
  /** What a screen reader says. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, a label and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps) {
  const isKeyboardFocusable = use(KeyboardFocusContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      focusable={isKeyboardFocusable}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
