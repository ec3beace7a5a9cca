import { getStroke } from 'perfect-freehand';
import type { Strokes } from '@/core/schemas/scoreSheet';

/** In the units of `SIGNATURE_SIZE`. */
const PEN_WIDTH = 7;

const PEN = { size: PEN_WIDTH, thinning: 0.3, streamline: 0.3, last: true };

/** Returns the outline of `strokes` as the `d` attribute of a filled SVG path. */
export const getSignaturePath = (strokes: Strokes) =>
  strokes
    .map((points) => getStroke(points, PEN).map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`))
    .map((outline) => `M${outline.join('L')}Z`)
    .join('');

/** Returns the SVG `viewBox` that crops to `strokes`, so that a small box shows them large. */
export function getSignatureViewBox(strokes: Strokes) {
  const getExtent = (axis: 0 | 1) => {
    const values = strokes.flat().map((point) => point[axis]);
    const start = Math.min(...values) - PEN_WIDTH;
    return { start, length: Math.max(...values) + PEN_WIDTH - start };
  };
  const [x, y] = [getExtent(0), getExtent(1)];
  return `${x.start} ${y.start} ${x.length} ${y.length}`;
}
