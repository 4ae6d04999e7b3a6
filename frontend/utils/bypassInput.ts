import { BYPASS_NOTE_MAX_LENGTH, TICKET_CODE_MAX_LENGTH } from '../constants/limits';
import type { BypassInput } from '../types/scans';
import { truncateText } from './text';
import { normalizeCode } from './ticketCodes';

export type BypassViolation = 'code_missing' | 'code_too_long' | 'note_missing' | 'note_too_long';

/** Returns the rules that `input` breaks. The form and the scan service both apply them. */
export function listBypassViolations(input: BypassInput): BypassViolation[] {
  const code = normalizeCode(input.code);
  const note = input.note.trim();
  const violations: BypassViolation[] = [];
  if (code === '') violations.push('code_missing');
  if (truncateText(code, TICKET_CODE_MAX_LENGTH) !== code) violations.push('code_too_long');
  if (input.reason === 'other' && note === '') violations.push('note_missing');
  if (truncateText(note, BYPASS_NOTE_MAX_LENGTH) !== note) violations.push('note_too_long');
  return violations;
}
