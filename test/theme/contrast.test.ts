import { type ColorName, fixedColors, themes, tones } from '@/theme';

function getLuminance(hexColor: string) {
  const getChannel = (index: number) => {
    const value = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs: [ColorName, ColorName][] = [
  ['onPrimary', 'primary'],
  ['text', 'sky'],
  ['textMuted', 'sky'],
  ['textMuted', 'track'],
  ['text', 'thumb'],
  ...Object.values(tones).flatMap(({ foreground, background }): [ColorName, ColorName][] => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
  ]),
];

describe.each(Object.values(themes))('$scheme theme', ({ colors }) => {
  test.each(colorPairs)('%s on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(fixedColors.avatarGradients.flat())(
  'white initials on %s have a contrast of 4.5',
  (color) => {
    expect(getContrastRatio(fixedColors.white, color)).toBeGreaterThanOrEqual(4.5);
  },
);
