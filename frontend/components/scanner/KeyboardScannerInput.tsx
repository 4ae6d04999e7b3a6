import { useRef } from 'react';
import { StyleSheet, TextInput, type TextInputSubmitEditingEvent } from 'react-native';

import { TICKET_CODE_MAX_LENGTH } from '../../constants/limits';
import { sizes } from '../../theme';

/**
 * Receives the keys of a keyboard-style scanner, and calls `onRead` at each Enter.
 *
 * It is a text input because Android reports no hardware keys otherwise. It is uncontrolled, and
 * strips the text that it has already reported, because `clear()` is dropped when more keys have
 * arrived in the meantime.
 */
export function KeyboardScannerInput({ onRead }: { onRead(rawCode: string): void }) {
  const inputRef = useRef<TextInput>(null);
  const consumedTextRef = useRef('');

  function handleSubmit({ nativeEvent: { text } }: TextInputSubmitEditingEvent): void {
    const consumedText = consumedTextRef.current;
    consumedTextRef.current = text;
    // Text this long is the prefix of no code, so the next read shows whether `clear()` worked.
    if (text.length > TICKET_CODE_MAX_LENGTH) inputRef.current?.clear();
    onRead(text.startsWith(consumedText) ? text.slice(consumedText.length) : text);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label="Keyboard scanner input"
      autoFocus
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={handleSubmit}
      onBlur={() => inputRef.current?.focus()}
      // These keep the system from changing the text, as smart punctuation does on iOS.
      keyboardType="ascii-capable"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view without a size.
  input: { position: 'absolute', width: sizes.border, height: sizes.border, opacity: 0 },
});
