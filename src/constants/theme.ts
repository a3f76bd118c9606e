/** The design tokens. Every colour, size and font of the app comes from here. */

export const colors = {
  primary: '#BC4008',
  primaryDark: '#8F2F04',
  primaryTint: '#FFF1EB',
  primaryBorder: '#FFCDB8',
  /** For illustration only: it fails contrast as text. */
  accent: '#FF6B35',
  background: '#FFFBF7',
  surface: '#FFFFFF',
  muted: '#F1EDE8',
  text: '#211F1C',
  textSecondary: '#66615B',
  onPrimary: '#FFFFFF',
  border: '#E7E2DC',
  handle: '#D8D0C7',
  inputBorder: '#8F8880',
  success: '#007F5F',
  successTint: '#E4F8EC',
  info: '#2459D9',
  infoTint: '#E6ECFB',
  warning: '#8A6100',
  warningTint: '#FFF5D9',
  error: '#B91C1C',
  errorTint: '#FDECEC',
  star: '#F7B801',
  starOutline: '#BA8B01',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** A foreground with the tint on which it meets WCAG AA. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'muted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const mapColors = {
  land: '#ECEFE9',
  road: '#FFFFFF',
  highway: '#FBEBD3',
  water: '#BFDFE9',
  label: '#78766F',
} as const;

export const skylineColors = { sun: '#FFD9C7', building: '#FBDCCB', road: '#F5C9B1' } as const;

export const googleColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
} as const;

export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

export const typography = {
  display: { fontSize: 36, lineHeight: 52, fontFamily: fonts.bold },
  headline: { fontSize: 28, lineHeight: 40, fontFamily: fonts.bold },
  title: { fontSize: 20, lineHeight: 30, fontFamily: fonts.bold },
  subtitle: { fontSize: 17, lineHeight: 26, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontFamily: fonts.semibold },
  label: { fontSize: 14, lineHeight: 21, fontFamily: fonts.semibold },
  caption: { fontSize: 13, lineHeight: 19, fontFamily: fonts.regular },
  captionStrong: { fontSize: 13, lineHeight: 19, fontFamily: fonts.semibold },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { tile: 12, input: 14, card: 16, sheet: 28, round: 999 } as const;

export const sizes = { target: 44, button: 54, icon: 22 } as const;

export const shadows = {
  floating: '0 3px 8px rgba(33, 31, 28, 0.12)',
  sheet: '0 -4px 14px rgba(33, 31, 28, 0.08)',
} as const;

export const MAX_FONT_SCALE = 2;

/** The limit for headings, which are large already, and for text that cannot wrap. */
export const COMPACT_FONT_SCALE = 1.3;
