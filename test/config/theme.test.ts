import {
  darkColors,
  lightColors,
  type ColorName,
} from '../../src/config/theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_ON_FILL: [ColorName, ColorName][] = [
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textSecondary', 'surfaceMuted'],
  ['textSecondary', 'primarySoft'],
  ['onPrimary', 'primary'],
  ['onInverse', 'inverse'],
  ['onInverse', 'danger'],
  ['neutral', 'neutralSoft'],
  ['info', 'infoSoft'],
  ['warning', 'warningSoft'],
  ['success', 'successSoft'],
  ['danger', 'dangerSoft'],
];

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_ON_FILL)('gives %s on %s WCAG AA contrast', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
