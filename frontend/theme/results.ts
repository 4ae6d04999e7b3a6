import type { ScanResult } from '../types/api';
import type { Tone } from './colors';
import type { IconName } from './icons';

export interface ResultStyle {
  /** The word on the result overlay. */
  title: string;
  /** The name in lists and filters. */
  label: string;
  icon: IconName;
  /** The tint in lists. */
  tone: Tone;
  fill: string;
  text: string;
  panel: string;
  divider: string;
  statusBar: 'light' | 'dark';
}

const onDarkFill = {
  text: '#FFFFFF',
  panel: '#00000038',
  divider: '#FFFFFF38',
  statusBar: 'light',
} as const;
const red = { ...onDarkFill, fill: '#B3122B', tone: 'danger' } as const;
const grey = { ...onDarkFill, fill: '#46505F', tone: 'neutral' } as const;

/** VALID is the only bright screen, so it reads in sunlight and without colour vision. */
export const resultStyles: Record<ScanResult, ResultStyle> = {
  VALID: {
    title: 'VALID',
    label: 'Valid',
    icon: 'checkmark-sharp',
    tone: 'success',
    fill: '#34E08A',
    text: '#03210F',
    panel: '#FFFFFF57',
    divider: '#03210F38',
    statusBar: 'dark',
  },
  ALREADY_USED: { ...red, title: 'ALREADY USED', label: 'Already used', icon: 'close-sharp' },
  WRONG_TYPE: {
    ...onDarkFill,
    title: 'WRONG TYPE',
    label: 'Wrong type',
    icon: 'swap-horizontal',
    tone: 'caution',
    fill: '#C85200',
  },
  BYPASS_ADMITTED: {
    ...onDarkFill,
    title: 'BYPASS ADMITTED',
    label: 'Bypass',
    icon: 'shield-checkmark-outline',
    tone: 'bypass',
    fill: '#5B3FD9',
  },
  NOT_FOUND: { ...grey, title: 'NOT FOUND', label: 'Not found', icon: 'help-sharp' },
  WRONG_EVENT: { ...grey, title: 'WRONG EVENT', label: 'Wrong event', icon: 'calendar-outline' },
  VOID: { ...red, title: 'VOID', label: 'Void', icon: 'ban' },
};
