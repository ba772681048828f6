import type { TextStyle } from 'react-native';

/** PostScript names, by which iOS finds the fonts that are embedded at build time. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  display: 'BebasNeue-Regular',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 25 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Upper limits of the user's text size setting. */
export const maxFontScale = {
  /** Text that wraps and scrolls. */
  body: 2,
  /** Text in a fixed-size control or a chart. */
  compact: 1.3,
} as const;
