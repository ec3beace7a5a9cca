const A4_MM = { width: 210, height: 297, margin: 10 };

const measured = (perInch: number) => {
  const from = (millimetres: number) => Math.round((millimetres / 25.4) * perInch);
  return { width: from(A4_MM.width), height: from(A4_MM.height), margin: from(A4_MM.margin) };
};

/** A4 and its margin, in CSS pixels and in printers' points. */
export const PAPER = { pixels: measured(96), points: measured(72) };

export const TEXT_WIDTH = PAPER.pixels.width - 2 * PAPER.pixels.margin - 1;
