import {PLACE_CATEGORIES} from '@townbell/domain/content/place';

import {type ColorName, TONES} from './colors';
import {darkTheme, lightTheme} from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const BACKGROUNDS = ['background', 'surface'] as const;

const TEXT_PAIRS = [
  ...BACKGROUNDS.flatMap(background =>
    ['text', 'textSecondary', ...TONES].map(text => [text, background]),
  ),
  ...TONES.flatMap(tone =>
    [tone, 'text', 'textSecondary'].map(text => [text, `${tone}Container`]),
  ),
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
  ['onInverseSurface', 'inverseSurface'],
] as [ColorName, ColorName][];

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([lightTheme, darkTheme])('$scheme theme', theme => {
  const {colors, categoryTints} = theme;

  it.each(TEXT_PAIRS)(
    'has WCAG AA contrast for %s on %s',
    (text, background) => {
      expect(
        getContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(BACKGROUNDS)(
    'has WCAG AA contrast for inputBorder on %s',
    background => {
      expect(
        getContrastRatio(colors.inputBorder, colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );

  it.each(PLACE_CATEGORIES)(
    'has WCAG AA contrast for the %s tint',
    category => {
      const {foreground, container} = categoryTints[category];

      expect(getContrastRatio(foreground, container)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
