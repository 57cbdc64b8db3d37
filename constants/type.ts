/** The PostScript names of the fonts that app.json embeds through expo-font's plugin. */
export const FONTS = {
  led: 'DSEG7Classic-Bold',
  arabic: 'ScheherazadeNew-Regular',
  icons: 'MaterialDesignIcons',
} as const;

export const TYPE = {
  title: { fontSize: 28, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  secondary: { fontSize: 14 },
  caption: { fontSize: 13 },
  arabic: { fontFamily: FONTS.arabic, fontSize: 30, lineHeight: 60 },
} as const;
