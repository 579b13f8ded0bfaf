// Android ignores fontWeight for fonts loaded at run time, so each weight is its own family.
export const fontFamilies = {
  regular: "OpenSans_400Regular",
  semiBold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
  extraBold: "OpenSans_800ExtraBold",
};

function createTextStyle(weight, fontSize, lineHeight) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight };
}

/** Large variants grow less than body text, as in the systems' own scales, so that words fit a line. */
export const maxFontScales = { headline: 1.5, title: 1.7, number: 1.7 };

export const typography = {
  display: createTextStyle("extraBold", 56, 68),
  headline: createTextStyle("bold", 27, 34),
  title: createTextStyle("bold", 21, 28),
  number: createTextStyle("extraBold", 22, 28),
  subtitle: createTextStyle("semiBold", 17, 24),
  button: createTextStyle("bold", 16, 22),
  bodyLarge: createTextStyle("regular", 16, 24),
  body: createTextStyle("regular", 15, 22),
  bodyStrong: createTextStyle("semiBold", 15, 21),
  label: createTextStyle("semiBold", 14, 20),
  caption: createTextStyle("regular", 13, 18),
  captionStrong: createTextStyle("semiBold", 13, 18),
  chip: createTextStyle("semiBold", 12, 16),
};
