import { type ColorName, COLORS, GRADIENTS } from './colors';

const MIN_CONTRAST = 4.5;
const TONES = ['primary', 'error', 'warning', 'success', 'violet', 'teal'] as const;

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS: ColorName[] = ['onSurface', 'onSurfaceVariant', 'onSurfaceMuted', 'primary', 'error'];
const GROUNDS: ColorName[] = [
  'background',
  'surfaceOpaque',
  'inputBackground',
  'glowBlue',
  'glowTeal',
  'glowWarm',
];
const PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) => GROUNDS.map((ground): [ColorName, ColorName] => [text, ground])),
  ...TONES.map((tone): [ColorName, ColorName] => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onHeader', 'inverseSurface'],
  ['accent', 'inverseSurface'],
  ['emergency', 'onHeader'],
];

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  test.each(PAIRS)('%s is readable on %s', (text, ground) => {
    expect(getContrast(COLORS[scheme][text], COLORS[scheme][ground])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.values(GRADIENTS[scheme]).flat())('header text is readable on %s', (ground) => {
    expect(getContrast(COLORS[scheme].onHeaderVariant, ground)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
