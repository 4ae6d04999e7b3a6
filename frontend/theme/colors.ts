export const colors = {
  background: '#0F1115',
  card: '#161B24',
  border: '#FFFFFF14',
  borderStrong: '#FFFFFF1F',
  /** Translucent, so that a control stands out from both the background and a card. */
  control: '#FFFFFF12',
  controlStrong: '#FFFFFF29',
  /** Opaque, because chips also lie over the camera image. */
  chip: '#24282F',
  /** Dark enough for text over a white camera image. */
  cameraControl: '#0F1115D9',
  backdrop: '#000000A6',
  transparent: 'transparent',

  textPrimary: '#E6FCFF',
  textSecondary: '#B4C0CC',
  textMuted: '#8794A3',
  textOnAccent: '#06121A',
  textDanger: '#FCA5A5',
  selected: '#FFFFFF',

  accent: '#20C7FF',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
  offline: '#94A3B8',
} as const;

export const gradients = {
  brand: [colors.accent, '#7B4DFF', '#E63DAD'],
  progress: [colors.accent, '#7B4DFF'],
  viewfinder: [colors.accent, '#9B7BFF', '#E63DAD'],
  /** From the screen edge toward the camera image. */
  cameraScrim: ['#0F1115F2', '#0F1115CC', '#0F111566', '#0F11151A', '#0F111500'],
} as const;

function createTone(foreground: string) {
  return { foreground, background: `${foreground}1F`, border: `${foreground}47` };
}

/** The tinted colour sets of badges, notices and icon tiles. */
export const tones = {
  accent: createTone(colors.accent),
  success: createTone(colors.success),
  warning: createTone(colors.warning),
  danger: createTone(colors.danger),
  caution: createTone('#FB923C'),
  bypass: createTone('#A78BFA'),
  neutral: createTone(colors.offline),
};

export type ColorName = keyof typeof colors;
export type Tone = keyof typeof tones;
