const style = (fontSize, lineHeight, fontWeight, letterSpacing) => ({
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing,
});

export const textStyles = {
  figure: style(36, 42, '800', -1),
  title: style(32, 38, '800', -0.8),
  name: style(28, 34, '800', -0.7),
  heading: style(24, 30, '800', -0.5),
  section: style(20, 25, '800', -0.4),
  cardTitle: style(17, 22, '700', -0.2),
  button: style(16, 21, '700'),
  input: style(16, 22, '400'),
  body: style(15, 21, '400'),
  bodyStrong: style(15, 21, '700'),
  row: style(14, 19, '700'),
  label: style(14, 19, '600'),
  chip: style(13, 18, '600'),
  small: style(13, 18, '400'),
  caption: style(12, 16, '400'),
  captionStrong: style(12, 16, '600'),
  overline: {...style(12, 16, '700', 0.6), textTransform: 'uppercase'},
  tab: style(11, 14, '500'),
};

/** How far the system font size may enlarge text: headings start large. */
export function maxFontScale({fontSize}) {
  if (fontSize >= 28) {
    return 1.25;
  }
  return fontSize >= 20 ? 1.5 : 2;
}
