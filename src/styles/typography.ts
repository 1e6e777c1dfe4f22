import { Platform, StyleSheet } from 'react-native';

/** Bold by its file. With a `fontWeight`, Android would fall back to the system font. */
const HEADING_FONT = 'Comfortaa-Bold';

/** SVG text has no default family. */
export const CHART_FONT = Platform.OS === 'ios' ? 'System' : 'sans-serif';

export const MAX_FONT_SCALE = 2;
/** Headings are large already, and the pinned ones would crowd out the content. */
export const MAX_HEADING_FONT_SCALE = 1.5;

export const TEXT_STYLES = StyleSheet.create({
  title: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: HEADING_FONT, fontSize: 21, lineHeight: 28 },
  section: { fontFamily: HEADING_FONT, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: HEADING_FONT, fontSize: 16, lineHeight: 22 },
  figureSmall: { fontFamily: HEADING_FONT, fontSize: 19, lineHeight: 26 },
  figureMedium: { fontFamily: HEADING_FONT, fontSize: 26, lineHeight: 34 },
  figureLarge: { fontFamily: HEADING_FONT, fontSize: 48, lineHeight: 60 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

export type TextVariant = keyof typeof TEXT_STYLES;
