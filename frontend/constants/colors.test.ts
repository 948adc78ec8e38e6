import { ACCENT_NAMES, createColors, TONES } from './colors';

const WCAG_AA_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_BACKGROUND_PAIRS = [
  ...['text', 'textMuted', 'accentText', 'danger'].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...Object.values(TONES).flatMap(({ text, surface }) => [
    [text, surface],
    ['text', surface],
  ]),
  ['textMuted', 'accentSurface'],
  ['text', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['onAccent', 'tabIndicator'],
  ['onHeader', 'header'],
];

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  it.each(ACCENT_NAMES)('has readable text with the %s accent', (accent) => {
    const colors = createColors(scheme, accent);

    const failingPairs = TEXT_BACKGROUND_PAIRS.filter(
      ([text, background]) => getContrast(colors[text], colors[background]) < WCAG_AA_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});
