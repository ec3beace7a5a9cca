import { create } from 'qrcode';
import { html } from '../html';

const QUIET_ZONE = 4;

export function qrCode(link: string) {
  const { size, data } = create(link).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const viewBox = [-QUIET_ZONE, -QUIET_ZONE, size + 2 * QUIET_ZONE, size + 2 * QUIET_ZONE].join(
    ' ',
  );
  return html`<svg class="qr" viewBox="${viewBox}" shape-rendering="crispEdges">
    <path d="${squares.join('')}" />
  </svg>`;
}
