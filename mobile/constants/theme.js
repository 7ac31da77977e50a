import { StyleSheet } from 'react-native';

export const colors = {
  brand: '#FA6205',
  brandTint: '#FDEEE2',
  ink: '#1C1C1E',
  muted: '#71717A',
  mutedOnGrey: '#52525B',
  line: '#E4E4E7',
  page: '#F4F4F5',
  card: '#FFFFFF',
  you: '#2563EB',
  land: '#E9E7E2',
  scrim: 'rgba(28, 28, 30, 0.5)',
};

/** Text on its tint. */
export const tones = {
  neutral: { color: colors.mutedOnGrey, tint: colors.page },
  brand: { color: colors.ink, tint: colors.brandTint },
  good: { color: '#047857', tint: '#ECFDF5' },
  warn: { color: '#B45309', tint: '#FFFBEB' },
  bad: { color: '#B91C1C', tint: '#FEF2F2' },
};

export const fonts = {
  regular: 'Montserrat_400Regular',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  extraBold: 'Montserrat_800ExtraBold',
};

export const typeScale = {
  digits: { fontFamily: fonts.extraBold, fontSize: 44, lineHeight: 50, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  action: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 23 },
  heading: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  note: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const radii = { sheet: 32, card: 26, button: 20, section: 16, round: 999 };
export const sizes = { touch: 48, stepButton: 64, gutter: 16, gap: 14 };

export const shadows = {
  card: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.07)' },
  raised: { boxShadow: '0 1px 5px rgba(0, 0, 0, 0.14)' },
};

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
  },
  // Words at both ends of a line. Those that don't fit go on to the next.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: 6,
  },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  page: { flexGrow: 1, padding: sizes.gutter, gap: sizes.gap },
});
