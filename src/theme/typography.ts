import type {TextStyle} from 'react-native';

export const pixelFont = 'Galmuri11-Regular';
export const pixelBoldFont = 'Galmuri11-Bold';

// Galmuri11 is drawn on a 12-pixel em, so its sizes are multiples of 6.
export const textVariants = {
  hero: {fontFamily: pixelBoldFont, fontSize: 48, lineHeight: 60},
  display: {fontFamily: pixelBoldFont, fontSize: 36, lineHeight: 44},
  title: {fontFamily: pixelBoldFont, fontSize: 24, lineHeight: 32},
  heading: {fontFamily: pixelBoldFont, fontSize: 18, lineHeight: 24},
  label: {fontFamily: pixelBoldFont, fontSize: 12, lineHeight: 16},
  tag: {fontFamily: pixelFont, fontSize: 12, lineHeight: 16},
  body: {fontSize: 16, lineHeight: 22},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18},
  small: {fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** The largest system text scale that the layouts are built for. */
export const maxFontScale = 1.5;
