import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { DEVICE_LABEL_MAX_LENGTH } from '../../constants/limits';
import type { PairingFormController } from '../../hooks/usePairingForm';
import { TextField } from '../ui';
import { DeviceCodeField } from './DeviceCodeField';

interface PairingFieldsProps {
  form: PairingFormController;
  onSubmit(): void;
}

export function PairingFields({ form, onSubmit }: PairingFieldsProps) {
  const labelInputRef = useRef<TextInput>(null);
  return (
    <>
      <DeviceCodeField
        code={form.code}
        error={form.hasExcludedDigit ? 'Device codes have no 0 or 1. Try the letter O or I.' : null}
        onChangeText={form.changeCode}
        onSubmit={() => labelInputRef.current?.focus()}
      />
      <TextField
        ref={labelInputRef}
        label="Device label"
        placeholder="For example, North 2"
        value={form.label}
        onChangeText={form.changeLabel}
        onSubmitEditing={onSubmit}
        maxLength={DEVICE_LABEL_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="go"
      />
      {form.isEditingServer && (
        <TextField
          label="Server address"
          placeholder="gates.example.org"
          value={form.serverAddress}
          error={form.isServerInvalid ? 'Enter an address such as gates.example.org' : null}
          onChangeText={form.changeServerAddress}
          onSubmitEditing={onSubmit}
          // It has a value from the start only when "Change" opened it.
          autoFocus={form.serverAddress !== ''}
          isClearable
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
        />
      )}
    </>
  );
}
