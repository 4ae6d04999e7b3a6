import { BYPASS_REASON_LABELS } from '../../constants/bypassReasons';
import type { ScanResult } from '../../types/api';
import type { Pairing } from '../../types/pairing';
import type { ScanOutcome } from '../../types/scans';
import type { Ticket } from '../../types/tickets';
import { formatAge, formatCodeSuffix, formatNames, formatRecentTime } from '../../utils/formatting';
import { findTicketType, listAdmittedTicketTypes } from '../../utils/pairingState';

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
  const gateNames = pairing.gates
    .filter((gate) => gate.ticketTypeIds.includes(ticket.ticketTypeId))
    .map((gate) => gate.name);
  return gateNames.length > 0
    ? `Send them to ${formatNames(gateNames, 'or')}`
    : INSTRUCTIONS.WRONG_TYPE;
}

function explainFirstScan(ticket: Ticket | null, pairing: Pairing, nowMs: number): TextSpan[] {
  if (!ticket?.firstScanAt) return [];
  const isThisDevice = ticket.firstScanDeviceId === pairing.deviceId;
  const deviceName = isThisDevice ? 'this device' : ticket.firstScanDeviceLabel;
  return [
    { text: 'First scanned at ' },
    { text: formatRecentTime(ticket.firstScanAt, nowMs), isEmphasized: true },
    { text: `, ${formatAge(ticket.firstScanAt, nowMs)} on ` },
    { text: deviceName ?? 'another device', isEmphasized: true },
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
  const updatedAt = pairing.lastDeltaSyncAt ?? pairing.lastFullSyncAt;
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
    ticketTypeName: ticket
      ? (findTicketType(pairing, ticket.ticketTypeId)?.name ?? 'Unknown ticket type')
      : 'Unknown ticket',
    codeSuffix: formatCodeSuffix(ticket?.code ?? scan.rawCode),
    explanation: explainOutcome(outcome, pairing, nowMs),
  };
}
