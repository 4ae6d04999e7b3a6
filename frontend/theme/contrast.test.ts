import Color from 'color';

import { colors, tones } from './colors';
import { resultStyles } from './results';

const WCAG_AA_RATIO = 4.5;

/** `layers` are listed from the opaque bottom layer to the top one. */
function measureContrast(text, ...layers) {
  const surface = layers
    .map((layer) => Color(layer))
    .reduce((below, above) => below.mix(above.alpha(1), above.alpha()));
  return Color(text).contrast(surface);
}

describe.each(['background', 'card'])('text on the %s', (surfaceName) => {
  const surface = colors[surfaceName];

  it.each(['textPrimary', 'textSecondary', 'textMuted', 'accent', 'warning', 'danger'])(
    'meets WCAG AA in %s',
    (colorName) => {
      expect(measureContrast(colors[colorName], surface)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
    },
  );

  it.each(Object.entries(tones))('meets WCAG AA in a badge with the %s tone', (_name, tone) => {
    const contrast = measureContrast(tone.foreground, surface, tone.background);

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });

  it.each(Object.entries(tones))('meets WCAG AA in a notice with the %s tone', (_name, tone) => {
    const contrast = measureContrast(colors.textSecondary, surface, tone.background);

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });

  it.each([
    ['primary', colors.textOnAccent, colors.accent],
    ['secondary', colors.textPrimary, colors.control],
    ['danger', colors.textDanger, tones.danger.background],
  ])('meets WCAG AA on a %s button', (_variant, text, fill) => {
    expect(measureContrast(text, surface, fill)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});

describe.each(Object.entries(resultStyles))('text of the %s result', (_result, style) => {
  it('meets WCAG AA on the fill', () => {
    expect(measureContrast(style.text, style.fill)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });

  it('meets WCAG AA on the details panel', () => {
    const contrast = measureContrast(style.text, style.fill, style.panel);

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});

it('meets WCAG AA on a camera control over a white image', () => {
  const contrast = measureContrast(colors.textSecondary, 'white', colors.cameraControl);

  expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});
