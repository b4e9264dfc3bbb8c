import {tones, type ColorName} from './colors';
import {themes} from './ThemeProvider';

/** Returns the WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primaryText', 'error'] as const;

const PAIRS: {foreground: ColorName; background: ColorName}[] = [
  ...Object.values(tones),
  ...TEXT_COLORS.flatMap(foreground => [
    {foreground, background: 'background' as const},
    {foreground, background: 'surface' as const},
  ]),
  {foreground: 'onHeader', background: 'header'},
  {foreground: 'onError', background: 'error'},
];

describe.each(Object.values(themes))('the $scheme theme', ({colors}) => {
  it.each(PAIRS)(
    'has a contrast of 4.5 for $foreground on $background',
    ({foreground, background}) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
