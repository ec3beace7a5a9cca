import { getContrast } from 'color2k';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { inkOn, PALETTES, TONES, washOf } from '@/constants/colours';

const READABLE = 4.5;

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  test.each(TONES)('%s text is readable on every ground', (tone) => {
    const wash = washOf(palette, tone);
    for (const ground of [palette.background, palette.card, palette.raised, wash]) {
      expect(getContrast(palette[tone], ground), ground).toBeGreaterThanOrEqual(READABLE);
    }
    expect(getContrast(palette.text, wash)).toBeGreaterThanOrEqual(READABLE);
  });

  test('the main button is readable', () => {
    expect(getContrast(palette.onAccent, palette.accentFill)).toBeGreaterThanOrEqual(READABLE);
  });
});

test('any team colour gets a readable ink', () => {
  const colours = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colours, (colour) => {
      expect(getContrast(inkOn(colour), colour)).toBeGreaterThanOrEqual(READABLE);
    }),
    { numRuns: 2000 },
  );
});
