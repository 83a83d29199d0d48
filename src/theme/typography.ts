import type { TextStyle } from 'react-native';

export const fonts = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' } as const;

export const typography = {
  hero: { fontFamily: fonts.medium, fontSize: 34, lineHeight: 41 },
  title: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Digits of equal width, so that a changing number holds still. */
export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };
