import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  colors,
  fontFamilies,
  iconSizes,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  type IconName,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string | null;
  isMonospace?: boolean;
  isClearable?: boolean;
  /** Shows the length of `value` out of `maxLength`. */
  hasCounter?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  isMonospace = false,
  isClearable = false,
  hasCounter = false,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { value, onChangeText, maxLength, multiline } = inputProps;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={iconSizes.sm} color={colors.textMuted} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            isMonospace && value !== '' && styles.monospace,
            multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {isClearable && value !== '' && (
          <Touchable label="Clear" onPress={() => onChangeText('')} style={styles.clear}>
            <Icon name="close-circle" size={iconSizes.sm} color={colors.textMuted} />
          </Touchable>
        )}
      </View>
      {(Boolean(error) || hasCounter) && (
        <View style={styles.footer}>
          <Text variant="caption" color="danger" style={styles.error}>
            {error}
          </Text>
          {hasCounter && (
            <Text variant="caption" color="textMuted" isTabular>
              {`${value.length}/${maxLength}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.borderStrong,
    borderWidth: sizes.border,
    borderRadius: radii.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * sizes.border,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  monospace: { fontFamily: fontFamilies.mono },
  multiline: { minHeight: sizes.textArea, paddingTop: spacing.lg, textAlignVertical: 'top' },
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: { flexDirection: 'row', gap: spacing.md },
  error: { flex: 1 },
});
