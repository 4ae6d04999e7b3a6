import { CODE_SUFFIX_LENGTH } from '../constants/limits';
import { replaceUnstorableCharacters } from './text';

const ECI_PREFIX = /^\\\d{6}/;
const EVENT_ID_PREFIX = /^evt_[a-z0-9]{12}/;
const UPC_A_CODE = /^\d{12}$/;
const UPC_A_AS_EAN_13_CODE = /^0\d{12}$/;

/** Returns the text of a read as it is matched and logged. It is empty for a blank read. */
export function normalizeCode(rawCode: string): string {
  return replaceUnstorableCharacters(rawCode).trim().replace(ECI_PREFIX, '').trim();
}

/** Returns the other spelling of a UPC-A barcode, which decoders report with 12 or 13 digits. */
export function getEquivalentCode(code: string): string | null {
  if (UPC_A_CODE.test(code)) return `0${code}`;
  if (UPC_A_AS_EAN_13_CODE.test(code)) return code.slice(1);
  return null;
}

export function getEventIdPrefix(code: string): string | null {
  return EVENT_ID_PREFIX.exec(code)?.[0] ?? null;
}

/** Returns the end of `code`, never more than half, so that a screen cannot leak a usable code. */
export function getCodeSuffix(code: string): string {
  const characters = Array.from(code);
  const suffixLength = Math.min(CODE_SUFFIX_LENGTH, Math.floor(characters.length / 2));
  return characters.slice(characters.length - suffixLength).join('');
}
