/** One family per weight: Android drops a loaded font when `fontWeight` is set. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  heavy: 'Pretendard-ExtraBold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.heavy, fontSize: 36, lineHeight: 42 },
  figure: { fontFamily: FONT_FAMILIES.heavy, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILIES.heavy, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.heavy, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 17 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 1.5;
