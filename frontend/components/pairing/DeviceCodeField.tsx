import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { DEVICE_CODE_LENGTH } from '../../constants/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from '../ui';

const CELL_INDEXES = Array.from({ length: DEVICE_CODE_LENGTH }, (_, index) => index);

interface DeviceCodeFieldProps {
  code: string;
  error: string | null;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** One text input with invisible text over a row of cells, so that typing and pasting both work. */
export function DeviceCodeField({ code, error, onChangeText, onSubmit }: DeviceCodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, DEVICE_CODE_LENGTH - 1) : null;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" color="textMuted" aria-hidden>
        Device code
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === DEVICE_CODE_LENGTH / 2 && styles.secondHalf,
                index === activeIndex && (error ? styles.invalid : styles.active),
              ]}
            >
              <Text variant="codeLarge">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Device code"
          value={code}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType="ascii-capable"
          keyboardAppearance="dark"
          returnKeyType="next"
          submitBehavior="submit"
          caretHidden
          selectionColor={colors.transparent}
          style={styles.input}
        />
      </View>
      {error && (
        <Text variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.borderStrong,
    borderWidth: sizes.border,
    borderRadius: radii.tile,
  },
  secondHalf: { marginLeft: spacing.md },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...StyleSheet.absoluteFill,
    // The text is too small to tap into, so the caret stays at its end.
    fontSize: 1,
    // iOS sends no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
    color: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
