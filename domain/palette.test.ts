import { describe, expect, test } from 'vitest';
import { PALETTES, type Palette } from './palette.ts';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  const contrast = (one: keyof Palette, other: keyof Palette) => {
    const ratio = luminance(palette[one]) / luminance(palette[other]);
    return Math.max(ratio, 1 / ratio);
  };

  test.each(['ink', 'inkSoft', 'accent', 'good', 'warn', 'pole'] as const)(
    'has %s text readable on every ground',
    (text) => {
      const grounds = ['paper', 'card', 'sunken', 'accentSoft', 'goodSoft', 'warnSoft'] as const;
      expect(grounds.filter((ground) => contrast(text, ground) < 4.5)).toEqual([]);
    },
  );

  test('has readable buttons and visible borders', () => {
    expect(contrast('onAccent', 'accent')).toBeGreaterThanOrEqual(4.5);
    expect(Math.min(contrast('outline', 'card'), contrast('outline', 'paper'))).toBeGreaterThanOrEqual(3);
  });
});
