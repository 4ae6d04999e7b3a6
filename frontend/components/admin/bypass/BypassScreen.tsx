import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBypassForm } from '../../../hooks/useBypassForm';
import type { Pairing } from '../../../types/pairing';
import { findSelectedGate } from '../../../utils/pairingState';
import { BackHeader, Button, navigateBack, Screen, Sheet, StateMessage } from '../../ui';
import { GateRequired } from '../GateRequired';
import { BypassFields } from './BypassFields';
import { useBypassTicket } from './BypassTicketContext';

export function BypassScreen({ pairing }: { pairing: Pairing }) {
  const navigation = useNavigation();
  const [ticket] = useBypassTicket();
  const form = useBypassForm(ticket);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSaved = form.status === 'saved';

  usePreventRemove(form.hasUnsavedText, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  function handleConfirm(): void {
    Keyboard.dismiss();
    void form.submitForm();
  }

  return (
    <Screen
      header={<BackHeader title="Bypass" />}
      isScrollable={false}
      footer={
        findSelectedGate(pairing) ? (
          <Button
            label="Confirm bypass"
            isDisabled={!form.canSubmit}
            isBusy={form.status !== 'editing'}
            onPress={handleConfirm}
          />
        ) : (
          <GateRequired />
        )
      }
      overlay={
        blockedAction && (
          <Sheet label="Discard this bypass?" onClose={() => setBlockedAction(null)}>
            <StateMessage
              isInline
              icon="trash-outline"
              tone="warning"
              title="Discard this bypass?"
              message="What you typed will be lost."
            >
              <Button label="Keep editing" onPress={() => setBlockedAction(null)} />
              <Button
                label="Discard"
                variant="danger"
                onPress={() => navigation.dispatch(blockedAction)}
              />
            </StateMessage>
          </Sheet>
        )
      }
    >
      <BypassFields form={form} ticket={ticket} pairing={pairing} />
    </Screen>
  );
}
