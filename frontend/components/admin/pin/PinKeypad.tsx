import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../../hooks/useIsCompact';
import { colors, iconSizes, opacities, radii, sizes, spacing } from '../../../theme';
import { Icon, Text, Touchable } from '../../ui';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinKeypadProps {
  isDisabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function PinKeypad({ isDisabled, onDigit, onDelete }: PinKeypadProps) {
  const isCompact = useIsCompact();
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit: string) {
    return (
      <Touchable
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
        pressedStyle={styles.pressedKey}
      >
        <Text variant="keypad">{digit}</Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keyStyle} />
        {renderDigitKey('0')}
        <Touchable
          label="Delete"
          isDisabled={isDisabled}
          onPress={() => onDelete()}
          style={keyStyle}
          pressedStyle={styles.pressedKey}
        >
          <Icon name="backspace-outline" size={iconSizes.lg} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignItems: 'center', gap: spacing.lg },
  compactKeypad: { gap: spacing.sm },
  disabled: { opacity: opacities.disabled },
  row: { flexDirection: 'row', gap: spacing.xl },
  key: {
    width: sizes.keypadKey,
    height: sizes.keypadKey,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  compactKey: { width: sizes.keypadKeySmall, height: sizes.keypadKeySmall },
  digitKey: { backgroundColor: colors.control },
  pressedKey: { backgroundColor: colors.controlStrong },
});
