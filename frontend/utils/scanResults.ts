import type { ScanResult } from '../types/api';

export function isAdmission(result: ScanResult): boolean {
  return result === 'VALID' || result === 'BYPASS_ADMITTED';
}
