import type { TextStyle } from 'react-native';

/** PostScript names. Combined with fontWeight, Android would fall back to the system font. */
export const fontFamilies = {
  condensed: 'BarlowCondensed-ExtraBold',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
} as const;

const uppercaseStyle: TextStyle = {
  fontFamily: fontFamilies.condensed,
  textTransform: 'uppercase',
};

export const typography = {
  display: { ...uppercaseStyle, fontSize: 44 },
  title: { ...uppercaseStyle, fontSize: 28, letterSpacing: 0.3 },
  heading: { ...uppercaseStyle, fontSize: 24, letterSpacing: 0.3 },
  button: { ...uppercaseStyle, fontSize: 19, letterSpacing: 0.5 },
  /** Scores, clocks and minutes. Override fontSize for large ones. */
  number: { fontFamily: fontFamilies.condensed, fontSize: 22, fontVariant: ['tabular-nums'] },
  /** A name that the user typed, as the subject of a screen. */
  name: { fontFamily: fontFamilies.bold, fontSize: 26 },
  rowTitle: { fontFamily: fontFamilies.bold, fontSize: 18 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 17 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  control: { fontFamily: fontFamilies.bold, fontSize: 14 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The limit of the system text size per variant. Reading text doubles; large type grows less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1,
  title: 1.3,
  heading: 1.3,
  button: 1.3,
  number: 1.3,
  name: 1.5,
  rowTitle: 2,
  bodyStrong: 2,
  body: 2,
  caption: 2,
  control: 1.3,
  label: 1.5,
};
