import { MAX_SIGNATURE_POINTS, SIGNATURE_SIZE, type Strokes } from '@/core/schemas/scoreSheet';

type Point = Strokes[number][number];

/** A point closer than this to the previous one adds size but no shape. */
const MIN_POINT_DISTANCE = 5;

const clampCoordinate = (value: number, max: number) =>
  Math.min(max, Math.max(0, Math.round(value)));

/** Converts a position on a pad that is `padWidth` wide to the space of `SIGNATURE_SIZE`. */
export function toSignaturePoint(x: number, y: number, padWidth: number): Point {
  const { width, height } = SIGNATURE_SIZE;
  const scale = width / padWidth;
  return [clampCoordinate(x * scale, width), clampCoordinate(y * scale, height)];
}

const isFull = (strokes: Strokes) => strokes.flat().length >= MAX_SIGNATURE_POINTS;

export const startStroke = (strokes: Strokes, point: Point): Strokes =>
  isFull(strokes) ? strokes : [...strokes, [point]];

export function extendStroke(strokes: Strokes, point: Point): Strokes {
  const stroke = strokes.at(-1) ?? [];
  const previous = stroke.at(-1);
  if (!previous || isFull(strokes)) return strokes;
  const distance = Math.hypot(point[0] - previous[0], point[1] - previous[1]);
  return distance < MIN_POINT_DISTANCE ? strokes : [...strokes.slice(0, -1), [...stroke, point]];
}
