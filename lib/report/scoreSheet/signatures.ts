import type { SignatureStage, Signer } from '@/core/schemas/scoreSheet';
import { hasSameRole } from '@/core/scoreSheet/signatures';
import { getSignaturePath, getSignatureViewBox } from '@/lib/signaturePath';
import { html } from '../html';
import { renderCell, renderText } from './cells';
import type { SheetContext } from './context';

export const findSignature = ({ sheet }: SheetContext, stage: SignatureStage, signer: Signer) =>
  sheet.signatures.find((signature) => hasSameRole(signature, { stage, signer }));

/** The strokes of `signer`, a note of the refusal to sign, or room to sign on paper. */
export function renderSignature(
  context: SheetContext,
  width: number,
  height: number,
  stage: SignatureStage,
  signer: Signer,
) {
  const signature = findSignature(context, stage, signer);
  if (!signature?.strokes) {
    return renderText(width, height, 'text', signature && context.t('signature.refused'));
  }
  const drawing = html`<svg class="signature" viewBox="${getSignatureViewBox(signature.strokes)}">
    <path
      d="${getSignaturePath(signature.strokes)}"
      stroke="#000"
      stroke-width=".3"
      vector-effect="non-scaling-stroke"
    />
  </svg>`;
  return renderCell(width, height, 'text', drawing);
}
