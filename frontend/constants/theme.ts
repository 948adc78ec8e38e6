export const FONTS = {
  display: 'SpaceGrotesk_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.display, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { input: 12, button: 14, card: 16, hero: 32, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
