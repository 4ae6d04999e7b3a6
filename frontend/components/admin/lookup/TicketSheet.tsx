import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import type { Ticket } from '../../../types/tickets';
import { findSelectedGate, findTicketType } from '../../../utils/pairingState';
import { Badge, Button, Chip, Sheet, Text } from '../../ui';
import { GateRequired } from '../GateRequired';
import { summarizeTicket } from './ticketSummary';

interface TicketSheetProps {
  ticket: Ticket;
  pairing: Pairing;
  onAdmit(): void;
  onBypass(): void;
  onClose(): void;
}

export function TicketSheet({ ticket, pairing, onAdmit, onBypass, onClose }: TicketSheetProps) {
  const { title, codeSuffix, state } = summarizeTicket(ticket, pairing, useNow());
  const ticketType = findTicketType(pairing, ticket.ticketTypeId);
  return (
    <Sheet label={title} onClose={onClose}>
      <View style={styles.summary}>
        <View style={styles.line}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <Badge label={state.label} tone={state.tone} />
        </View>
        <View style={styles.line}>
          {ticketType && <Chip label={ticketType.name} dotColor={ticketType.colour} isMultiline />}
          <Text variant="codeSmall" color="textMuted">
            {codeSuffix}
          </Text>
        </View>
        {state.refusal && <Text color="textSecondary">{state.refusal}</Text>}
      </View>
      {findSelectedGate(pairing) ? (
        <>
          <Button
            label="Admit"
            variant={state.refusal ? 'secondary' : 'primary'}
            onPress={onAdmit}
          />
          <Button label="Bypass" variant="secondary" onPress={onBypass} />
        </>
      ) : (
        <GateRequired />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
