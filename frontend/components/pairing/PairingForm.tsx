import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppContext } from '../../hooks/useAppContext';
import { usePairingForm, type PairingFormOptions } from '../../hooks/usePairingForm';
import { spacing } from '../../theme';
import { getServerHost, type PairingLink } from '../../utils/pairingInput';
import { Button, Notice, Screen } from '../ui';
import { PairingCodeScanner } from './PairingCodeScanner';
import { PairingFields } from './PairingFields';
import { PAIRING_NOTICES } from './pairingNotices';
import { ServerSummary } from './ServerSummary';

interface PairingFormProps extends Pick<PairingFormOptions, 'onSubmit' | 'onEdit'> {
  header?: ReactNode;
  /** The introduction above the fields. */
  children?: ReactNode;
  /** The only server that the form accepts, when a device is paired again. */
  fixedServerUrl?: string;
  initialLabel?: string;
  link?: PairingLink | null;
}

/** A whole screen. Its buttons scroll with the fields, which leaves room beside an open keyboard. */
export function PairingForm({
  onSubmit,
  onEdit,
  header,
  children,
  fixedServerUrl,
  initialLabel = '',
  link = null,
}: PairingFormProps) {
  const { defaultServerUrl } = useAppContext().dependencies.config;
  const initialServerUrl = fixedServerUrl ?? defaultServerUrl;
  const form = usePairingForm({ initialServerUrl, initialLabel, link, onSubmit, onEdit });
  const [isScanning, setIsScanning] = useState(false);
  const host = form.serverUrl && getServerHost(form.serverUrl);

  function handleSubmit(): void {
    Keyboard.dismiss();
    void form.submitForm();
  }

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function handleLink(scannedLink: PairingLink): void {
    form.applyLink(scannedLink);
    setIsScanning(false);
  }

  return (
    <Screen
      header={header}
      overlay={
        isScanning && (
          <PairingCodeScanner
            requiredServerUrl={fixedServerUrl}
            onRead={handleLink}
            onClose={() => setIsScanning(false)}
          />
        )
      }
    >
      {children}
      <PairingFields form={form} onSubmit={handleSubmit} />
      {form.failure && <Notice tone="danger" {...PAIRING_NOTICES[form.failure]} />}
      {!form.failure && form.isFromLink && (
        <Notice
          tone="accent"
          icon="server-outline"
          title={`Code for ${host}`}
          message="Pair only if this is your organizer’s server."
        />
      )}
      <View style={styles.actions}>
        <Button
          label="Pair device"
          isDisabled={!form.isComplete}
          isBusy={form.isSubmitting}
          onPress={handleSubmit}
        />
        <Button
          label="Scan pairing code"
          variant="secondary"
          icon="qr-code-outline"
          isDisabled={form.isSubmitting}
          onPress={openScanner}
        />
      </View>
      {host && !form.isEditingServer && (
        <ServerSummary host={host} onChange={fixedServerUrl ? undefined : form.editServer} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: spacing.md },
});
