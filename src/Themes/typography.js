// Android finds a font by file name and iOS by PostScript name, so the two are equal.
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  semiBoldItalic: 'Inter-SemiBoldItalic',
};

export const TEXT_VARIANTS = {
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  scientific: {
    fontFamily: FONTS.semiBoldItalic,
    fontSize: 16,
    lineHeight: 22,
  },
  scientificTitle: {
    fontFamily: FONTS.semiBoldItalic,
    fontSize: 20,
    lineHeight: 26,
  },
  header: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  result: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38 },
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 44 },
};

/** Large variants grow less than body text at a large system text size. */
export const MAX_VARIANT_FONT_SCALES = {
  scientificTitle: 1.7,
  title: 1.7,
  result: 1.5,
  display: 1.3,
};

/** Limits text in badges and in bars that do not scroll, which would crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.4;
