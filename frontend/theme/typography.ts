// Each weight has its own import path. The package root would bundle all 18 font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  JetBrainsMono_600SemiBold,
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_600SemiBold',
} satisfies Record<string, keyof typeof fontAssets>;

const { regular, semiBold, bold, extraBold, mono } = fontFamilies;

export const typography = {
  resultLarge: { fontFamily: extraBold, fontSize: 64, lineHeight: 72, letterSpacing: -2 },
  result: { fontFamily: extraBold, fontSize: 44, lineHeight: 50, letterSpacing: -1.4 },
  resultSmall: { fontFamily: extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  display: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  keypad: { fontFamily: semiBold, fontSize: 30, lineHeight: 36 },
  count: { fontFamily: bold, fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  headline: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  holder: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: semiBold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  codeLarge: { fontFamily: mono, fontSize: 24, lineHeight: 30 },
  code: { fontFamily: mono, fontSize: 16, lineHeight: 22 },
  codeSmall: { fontFamily: mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Body text grows to 200%. Text that is large already grows less, so that its words still fit. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize));
}
