import { BYPASS_REASON_LABELS } from '../../constants/bypassReasons';
import type { ScanResult } from '../../types/api';
import type { Pairing } from '../../types/pairing';
import type { ScanOutcome } from '../../types/scans';
import type { Ticket } from '../../types/tickets';
import { formatAge, formatCodeSuffix, formatNames, formatRecentTime } from '../../utils/formatting';
import { listAdmittedTicketTypes } from '../../utils/pairingState';
import {
  formatAdmittingGates,
  getFirstScanDeviceName,
  getTicketListUpdateTime,
  getTicketTypeName,
} from '../../utils/ticketDisplay';

export interface TextSpan {
  text: string;
  isEmphasized?: boolean;
}

export interface OutcomeDescription {
  instruction: string;
  holderName: string | null;
  ticketTypeName: string;
  codeSuffix: string;
  /** One sentence that explains the result. It is empty when the result needs none. */
  explanation: TextSpan[];
}

const INSTRUCTIONS: Record<ScanResult, string> = {
  VALID: 'Let them in',
  BYPASS_ADMITTED: 'Let them in',
  ALREADY_USED: 'Do not admit',
  VOID: 'This ticket was cancelled',
  WRONG_TYPE: 'Call a supervisor',
  NOT_FOUND: 'Call a supervisor',
  WRONG_EVENT: 'This ticket is for another event',
};

function getInstruction({ scan, ticket }: ScanOutcome, pairing: Pairing): string {
  if (scan.result !== 'WRONG_TYPE' || !ticket) return INSTRUCTIONS[scan.result];
  const gateNames = formatAdmittingGates(pairing, ticket);
  return gateNames ? `Send them to ${gateNames}` : INSTRUCTIONS.WRONG_TYPE;
}

function explainFirstScan(ticket: Ticket | null, pairing: Pairing, nowMs: number): TextSpan[] {
  if (!ticket?.firstScanAt) return [];
  return [
    { text: 'First scanned at ' },
    { text: formatRecentTime(ticket.firstScanAt, nowMs), isEmphasized: true },
    { text: `, ${formatAge(ticket.firstScanAt, nowMs)} on ` },
    { text: getFirstScanDeviceName(pairing, ticket), isEmphasized: true },
  ];
}

function explainGate(gateId: string, pairing: Pairing): TextSpan[] {
  const gate = pairing.gates.find(({ id }) => id === gateId);
  const names = gate ? listAdmittedTicketTypes(pairing, gate).map(({ name }) => name) : [];
  return [{ text: `This gate admits ${formatNames(names, 'and') || 'no ticket types'}` }];
}

function explainOutcome(
  { scan, ticket }: ScanOutcome,
  pairing: Pairing,
  nowMs: number,
): TextSpan[] {
  const updatedAt = getTicketListUpdateTime(pairing);
  if (scan.bypassReason) {
    return [
      { text: 'Reason: ' },
      { text: BYPASS_REASON_LABELS[scan.bypassReason], isEmphasized: true },
    ];
  }
  switch (scan.result) {
    case 'ALREADY_USED':
      return explainFirstScan(ticket, pairing, nowMs);
    case 'WRONG_TYPE':
      return explainGate(scan.gateId, pairing);
    case 'NOT_FOUND':
      return updatedAt ? [{ text: `Ticket list last updated ${formatAge(updatedAt, nowMs)}` }] : [];
    case 'WRONG_EVENT':
      return [{ text: 'This device scans for ' }, { text: pairing.event.name, isEmphasized: true }];
    default:
      return [];
  }
}

export function describeOutcome(
  outcome: ScanOutcome,
  pairing: Pairing,
  { showHolder, nowMs }: { showHolder: boolean; nowMs: number },
): OutcomeDescription {
  const { scan, ticket } = outcome;
  return {
    instruction: getInstruction(outcome, pairing),
    holderName: showHolder ? ticket?.holderName || null : null,
    ticketTypeName: ticket ? getTicketTypeName(pairing, ticket.ticketTypeId) : 'Unknown ticket',
    codeSuffix: formatCodeSuffix(ticket?.code ?? scan.rawCode),
    explanation: explainOutcome(outcome, pairing, nowMs),
  };
}
