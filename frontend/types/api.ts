import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Event = Schemas['EventResponse'];
export type Gate = Schemas['GateResponse'];
export type TicketType = Schemas['TicketTypeResponse'];
export type ServerTicket = Schemas['TicketResponse'];
export type TicketPage = Schemas['TicketPage'];
export type TicketChanges = Schemas['TicketChanges'];
export type PairRequest = Schemas['PairRequest'];
export type PairResponse = Schemas['PairResponse'];
export type ScanResult = Schemas['ScanResult'];
export type BypassReason = Schemas['BypassReason'];
export type ScanUpload = Schemas['ScanUpload'];
export type ScanAcknowledgement = Schemas['ScanAcknowledgement'];
export type ScanBatchResponse = Schemas['ScanBatchResponse'];
export type HeartbeatRequest = Schemas['HeartbeatRequest'];
export type HeartbeatResponse = Schemas['HeartbeatResponse'];
