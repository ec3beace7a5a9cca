const PAPER_SIZES_MM = { A4: [210, 297], Letter: [215.9, 279.4] } as const;

/** ISO 3166 codes of the regions whose office paper is Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export type PaperSize = keyof typeof PAPER_SIZES_MM;

export const getPaperSize = (regionCode?: string | null): PaperSize =>
  regionCode && LETTER_REGIONS.includes(regionCode) ? 'Letter' : 'A4';

/** Returns a page and its margin, in CSS pixels and in printers' points. */
export function createPaper(
  size: PaperSize,
  orientation: 'portrait' | 'landscape',
  marginMm: number,
) {
  const [shortMm, longMm] = PAPER_SIZES_MM[size];
  const [widthMm, heightMm] = orientation === 'portrait' ? [shortMm, longMm] : [longMm, shortMm];
  const measure = (unitsPerInch: number) => {
    const convert = (millimetres: number) => Math.round((millimetres / 25.4) * unitsPerInch);
    return { width: convert(widthMm), height: convert(heightMm), margin: convert(marginMm) };
  };
  const pixels = measure(96);
  const textWidth = pixels.width - 2 * pixels.margin - 1;
  return { size, orientation, pixels, points: measure(72), textWidth };
}

export type Paper = ReturnType<typeof createPaper>;

/** The paper of every document but a score sheet. */
export const PAPER = createPaper('A4', 'portrait', 10);

export const TEXT_WIDTH = PAPER.textWidth;
