import { createContext, use, useState, type ReactNode } from 'react';

import type { Ticket } from '../../../types/tickets';

/** The ticket is null for the bypass of an unknown ticket. */
type BypassTicketState = [Ticket | null, (ticket: Ticket | null) => void];

const BypassTicketContext = createContext<BypassTicketState | null>(null);

/** Passes a ticket from Manual lookup to Bypass. A route parameter would expose its code. */
export function BypassTicketProvider({ children }: { children: ReactNode }) {
  const state = useState<Ticket | null>(null);
  return <BypassTicketContext value={state}>{children}</BypassTicketContext>;
}

export function useBypassTicket(): BypassTicketState {
  const state = use(BypassTicketContext);
  if (!state) throw new Error('useBypassTicket was called outside BypassTicketProvider');
  return state;
}
