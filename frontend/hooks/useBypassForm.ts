import { useState } from 'react';

import type { BypassReason } from '../types/api';
import type { Ticket } from '../types/tickets';
import { listBypassViolations, type BypassViolation } from '../utils/bypassInput';
import { useAdminStore, useScannerStore } from './useStores';

interface BypassFields {
  /** The typed code of an unknown ticket. */
  code: string;
  reason: BypassReason | null;
  note: string;
}

export interface BypassForm extends BypassFields {
  /** Empty until a reason is chosen, so that an untouched form shows no error. */
  violations: BypassViolation[];
  status: 'editing' | 'saving' | 'saved';
  canSubmit: boolean;
  hasUnsavedText: boolean;
  updateFields(changes: Partial<BypassFields>): void;
  submitForm(): Promise<void>;
}

export function useBypassForm(ticket: Ticket | null): BypassForm {
  const recordInteraction = useAdminStore((state) => state.recordInteraction);
  const bypassTicket = useScannerStore((state) => state.bypassTicket);
  const [fields, setFields] = useState<BypassFields>({ code: '', reason: null, note: '' });
  const [status, setStatus] = useState<BypassForm['status']>('editing');
  const { code, reason, note } = fields;
  const input = reason && { code: ticket?.code ?? code, reason, note };
  const violations = input ? listBypassViolations(input) : [];

  function updateFields(changes: Partial<BypassFields>): void {
    recordInteraction();
    setFields((previousFields) => ({ ...previousFields, ...changes }));
  }

  async function submitForm(): Promise<void> {
    if (!input) return;
    setStatus('saving');
    // The scanner store shows a failure over this screen, which keeps its fields.
    setStatus((await bypassTicket(input)) ? 'saved' : 'editing');
  }

  return {
    ...fields,
    violations,
    status,
    canSubmit: input !== null && violations.length === 0,
    hasUnsavedText: status !== 'saved' && (code + note).trim() !== '',
    updateFields,
    submitForm,
  };
}
