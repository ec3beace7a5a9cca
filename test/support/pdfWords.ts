// PDF.js calls this for a page's operator list, and Node 20 lacks it.
import 'core-js/stable/array-buffer/transfer-to-fixed-length';
import { getResolvedPDFJS, type getDocumentProxy } from 'unpdf';

type PdfPage = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>>;
type Point = { x: number; y: number };

/** A run of text and its centre, in points from the top left corner of the page. */
export type PdfWord = Point & { text: string; fontSize: number; isCircled: boolean };

const MAX_CIRCLE_OFFSET = 3;

const CURVE_TO = 2;

/** PDF.js encodes a path as commands and their operands. A move or a line takes three numbers. */
const hasCurve = (path: number[]) =>
  path.some((value, index) => index % 3 === 0 && value === CURVE_TO);

/** The centre of every path that has a curve. */
async function listCircleCentres(page: PdfPage): Promise<Point[]> {
  const { OPS, Util } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const savedTransforms = [];
  const centres: Point[] = [];
  let { transform } = page.getViewport({ scale: 1 });
  for (const [index, operator] of fnArray.entries()) {
    const args = argsArray[index];
    if (operator === OPS.save) savedTransforms.push(transform);
    if (operator === OPS.restore) transform = savedTransforms.pop() ?? transform;
    if (operator === OPS.transform) transform = Util.transform(transform, args);
    if (operator !== OPS.constructPath || !hasCurve(args[1][0] ?? [])) continue;
    const [left, top, right, bottom] = args[2];
    const [x, y] = Util.transform(transform, [
      1,
      0,
      0,
      1,
      (left + right) / 2,
      (top + bottom) / 2,
    ]).slice(4);
    centres.push({ x, y });
  }
  return centres;
}

export async function readPageWords(page: PdfPage): Promise<PdfWord[]> {
  const circleCentres = await listCircleCentres(page);
  const pageHeight = page.getViewport({ scale: 1 }).height;
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const x = item.transform[4] + item.width / 2;
    const y = pageHeight - item.transform[5] - item.height / 3;
    const isCircled = circleCentres.some(
      (centre) => Math.hypot(centre.x - x, centre.y - y) < MAX_CIRCLE_OFFSET,
    );
    return { text: item.str.trim(), x, y, fontSize: item.height, isCircled };
  });
}
