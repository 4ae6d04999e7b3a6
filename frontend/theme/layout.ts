export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  badge: 8,
  tile: 12,
  field: 14,
  card: 16,
  panel: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  border: 1,
  dot: 8,
  pinDot: 16,
  progressBar: 8,
  sheetHandleHeight: 5,
  sheetHandleWidth: 44,
  switchThumb: 27,
  switchTrack: 51,
  chip: 30,
  pill: 40,
  tile: 40,
  touchTarget: 48,
  row: 52,
  control: 56,
  textArea: 88,
  iconCircleSmall: 64,
  keypadKeySmall: 64,
  keypadKey: 80,
  iconCircle: 88,
  resultCircleSmall: 96,
  chart: 144,
  resultCircle: 152,
  brandMarkSmall: 36,
  brandMark: 72,
  cameraScrim: 220,
  viewfinder: 264,
  pinPrompt: 320,
  column: 560,
  /** The shortest screen side of a tablet, as Android defines it. */
  tabletWidth: 600,
  /** Windows lower than this get smaller illustrations and gaps. */
  compactHeight: 700,
} as const;

export const iconSizes = { xs: 16, sm: 20, md: 24, lg: 32, xl: 40 } as const;

export const opacities = { pressed: 0.7, disabled: 0.35 } as const;

/** From this system font scale on, items that share a row are stacked, and decoration is left out. */
export const LARGE_FONT_SCALE = 1.3;

export const ANIMATION_DURATION_MS = 200;

/** Fills the width of a phone, and is a centred column on a tablet. */
export const columnStyle = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;
