import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  section: 40,
  page: 48,
} as const;

export const radius = {
  tile: 12,
  input: 14,
  card: 16,
  button: 16,
  actionBar: 24,
  sheet: 28,
  full: 999,
} as const;

export const size = {
  screenInset: 20,
  cardGap: 12,
  tile: 40,
  button: 54,
  buttonSmall: 44,
  minTouchTarget: 44,
  icon: 20,
  iconSmall: 16,
  iconLarge: 24,
} as const;

export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = fontFamily;

export const textVariants = {
  amount: { fontSize: 46, lineHeight: 56, fontFamily: bold, letterSpacing: -1.6 },
  amountInput: { fontSize: 34, lineHeight: 42, fontFamily: bold, letterSpacing: -1 },
  screenTitle: { fontSize: 26, lineHeight: 32, fontFamily: bold, letterSpacing: -0.6 },
  key: { fontSize: 26, lineHeight: 32, fontFamily: medium },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: bold },
  headerTitle: { fontSize: 18, lineHeight: 24, fontFamily: bold },
  input: { fontSize: 16, lineHeight: 22, fontFamily: regular },
  button: { fontSize: 16, lineHeight: 22, fontFamily: semibold },
  rowTitle: { fontSize: 15, lineHeight: 21, fontFamily: semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: regular },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: semibold },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: semibold,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
