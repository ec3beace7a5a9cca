import { describe, expect, it } from 'vitest';
import { estimateWidth, findFontSize, fitsBox } from '@/core/text/textLayout';

describe('estimateWidth', () => {
  it('gives an accented letter the width of its base letter', () => {
    expect(estimateWidth('Kędzierzyn-Koźle', 'body')).toBe(
      estimateWidth('Kedzierzyn-Kozle', 'body'),
    );
  });

  it('measures the display typeface in capitals', () => {
    expect(estimateWidth('Weiß Динамо', 'display')).toBeCloseTo(
      estimateWidth('WEISS ДИНАМО', 'display'),
    );
  });
});

describe('fitsBox', () => {
  const box = { typeface: 'body', width: 5, lineCount: 2 } as const;

  it('accepts a text that wraps into lineCount lines', () => {
    expect(fitsBox('Harbour Juniors', box)).toBe(true);
  });

  it('rejects a text that needs another line', () => {
    expect(fitsBox('Harbour Juniors Seniors', box)).toBe(false);
  });

  it('rejects a word that is wider than a line', () => {
    expect(fitsBox('Friedrichshafen', box)).toBe(false);
  });
});

describe('findFontSize', () => {
  const box = { typeface: 'display', width: 200, lineCount: 1 } as const;
  const limits = { min: 17, max: 30 };

  it('returns max for a text that fits', () => {
    expect(findFontSize('Harbour', box, limits)).toBe(30);
  });

  it('returns a size at which a longer text almost fills the line', () => {
    const text = 'Friedrichshafen II';
    const width = findFontSize(text, box, limits) * estimateWidth(text, 'display');
    expect(width).toBeGreaterThan(190);
    expect(width).toBeLessThanOrEqual(200);
  });

  it('returns min for a text that fits at no size', () => {
    expect(findFontSize('Volleyball Club Friedrichshafen', box, limits)).toBe(17);
  });
});
