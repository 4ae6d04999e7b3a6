import type { BypassReason } from '../types/api';

export const BYPASS_REASON_LABELS: Record<BypassReason, string> = {
  lost_or_damaged_code: 'Lost or damaged code',
  type_mismatch_approved: 'Type mismatch approved',
  duplicate_approved: 'Duplicate approved',
  not_in_list: 'Not in list',
  other: 'Other',
};
