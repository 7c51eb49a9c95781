import {
  darkPalette,
  lightPalette,
  overlayPalette,
} from '../../src/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g)!.map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces = ['background', 'card', 'field', 'lockedSlot'];
const tintedSurfaces = [
  'accentSurface',
  'errorSurface',
  'successSurface',
  'warningSurface',
];
const textOnSurfacePairs = [
  ...['text', 'textSecondary', 'accent', 'error', 'success', 'warning'].flatMap(
    text => surfaces.map(surface => [text, surface]),
  ),
  ...tintedSurfaces.flatMap(surface =>
    ['text', 'textSecondary', surface.replace('Surface', '')].map(text => [
      text,
      surface,
    ]),
  ),
  ['textOnFill', 'primary'],
  ['textOnFill', 'dangerFill'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  it.each(textOnSurfacePairs)('gives %s AA contrast on %s', (text, surface) => {
    expect(getContrast(palette[text], palette[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

it.each([
  ['heading', 'background'],
  ['textSecondary', 'background'],
  ['buttonText', 'buttonFill'],
])('gives the overlay %s AA contrast on its %s', (text, surface) => {
  expect(
    getContrast(overlayPalette[text], overlayPalette[surface]),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
