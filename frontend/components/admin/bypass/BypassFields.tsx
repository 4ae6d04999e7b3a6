import { useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';

import { BYPASS_REASON_LABELS } from '../../../constants/bypassReasons';
import { BYPASS_NOTE_MAX_LENGTH, TICKET_CODE_MAX_LENGTH } from '../../../constants/limits';
import type { BypassForm } from '../../../hooks/useBypassForm';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import type { BypassReason } from '../../../types/api';
import type { Pairing } from '../../../types/pairing';
import type { Ticket } from '../../../types/tickets';
import type { BypassViolation } from '../../../utils/bypassInput';
import { Group, ListGroup, RadioRow, TextField } from '../../ui';
import { TicketRow } from '../lookup/TicketRow';
import { summarizeTicket } from '../lookup/ticketSummary';

// Object.keys types its result as strings. The record has exactly the reasons as keys.
const REASONS = Object.keys(BYPASS_REASON_LABELS) as BypassReason[];

const VIOLATION_MESSAGES: Record<BypassViolation, string> = {
  code_missing: 'Type the code, or anything that identifies the ticket',
  code_too_long: `A code has at most ${TICKET_CODE_MAX_LENGTH} characters`,
  note_missing: 'Add a note when the reason is Other',
  note_too_long: `A note has at most ${BYPASS_NOTE_MAX_LENGTH} characters`,
};

interface BypassFieldsProps {
  form: BypassForm;
  ticket: Ticket | null;
  pairing: Pairing;
}

export function BypassFields({ form, ticket, pairing }: BypassFieldsProps) {
  const nowMs = useNow();
  const scrollViewRef = useRef<ScrollView>(null);
  const noteRef = useRef<TextInput>(null);

  function getError(field: 'code' | 'note'): string | undefined {
    const violation = form.violations.find((name) => name.startsWith(field));
    return violation && VIOLATION_MESSAGES[violation];
  }

  function scrollToNote(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  /** iOS does not keep a multiline field in view when the keyboard opens or the field grows. */
  function keepFocusedNoteVisible(): void {
    if (noteRef.current?.isFocused()) scrollToNote();
  }

  function selectReason(reason: BypassReason): void {
    form.updateFields({ reason });
    if (reason === 'other') scrollToNote();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={keepFocusedNoteVisible}
      onContentSizeChange={keepFocusedNoteVisible}
      contentContainerStyle={styles.content}
    >
      {ticket ? (
        <Group title="Ticket">
          <ListGroup>
            <TicketRow summary={summarizeTicket(ticket, pairing, nowMs)} />
          </ListGroup>
        </Group>
      ) : (
        <TextField
          label="Unknown ticket"
          placeholder="Code on the ticket"
          isMonospace
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={form.code}
          error={getError('code')}
          onChangeText={(code) => form.updateFields({ code })}
        />
      )}
      <Group title="Reason">
        <ListGroup radioGroupLabel="Reason">
          {REASONS.map((reason) => (
            <RadioRow
              key={reason}
              title={BYPASS_REASON_LABELS[reason]}
              isSelected={reason === form.reason}
              onSelect={() => selectReason(reason)}
            />
          ))}
        </ListGroup>
      </Group>
      <TextField
        ref={noteRef}
        label="Note"
        placeholder="What happened?"
        multiline
        hasCounter
        maxLength={BYPASS_NOTE_MAX_LENGTH}
        value={form.note}
        error={getError('note')}
        onChangeText={(note) => form.updateFields({ note })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
});
