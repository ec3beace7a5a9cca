import { html } from './html';
import type { Paper } from './paper';

/** Black on white throughout. The fixed width gives a phone's preview and its PDF the same lines. */
export const renderPageStyles = (paper: Paper) =>
  html`<style>
    @page {
      size: ${paper.size} ${paper.orientation};
      margin: ${paper.pixels.margin}px;
    }
    @media screen {
      body {
        padding: ${paper.pixels.margin}px 0;
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    html {
      background: #fff;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
    }
    body {
      width: ${paper.textWidth}px;
      margin: 0 auto;
      color: #000;
      overflow-wrap: anywhere;
      font:
        11px/1.25 -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      font-variant-numeric: tabular-nums;
    }
    header {
      display: flex;
      gap: 16px;
      align-items: flex-end;
      padding-bottom: 6px;
      border-bottom: 2px solid;
    }
    h1,
    h2,
    .brand {
      font-style: italic;
      font-weight: 800;
    }
    h1 {
      margin-top: 4px;
      font-size: 20px;
      line-height: 1.15;
    }
    h2,
    .brand {
      font-size: 12px;
      letter-spacing: 0.04em;
      text-transform: uppercase;
    }
    h2 {
      margin: 10px 0 3px;
    }
    h3 {
      margin-bottom: 3px;
      font-size: 12px;
    }
    h2,
    h3 {
      break-after: avoid;
    }
    .brand svg {
      width: 16px;
      vertical-align: -4px;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 2px 5px;
      border: 1px solid #999;
      text-align: left;
    }
    th {
      background: #eee;
      font-size: 9px;
      overflow-wrap: normal;
    }
    tr,
    .whole {
      break-inside: avoid;
    }
    dl {
      display: flex;
      flex-wrap: wrap;
      gap: 4px 24px;
      margin: 7px 0 9px;
    }
    dd {
      font-weight: 700;
    }
    dt,
    small {
      color: #444;
      font-size: 9px;
      font-weight: 400;
    }
    .figure {
      width: 1%;
      min-width: 26px;
      text-align: center;
    }
    td.figure,
    .unbroken {
      white-space: nowrap;
    }
    .row {
      display: flex;
      gap: 14px;
    }
    .row > *,
    .grow {
      flex: 1;
      min-width: 0;
    }
    .spaced {
      margin-bottom: 9px;
    }
  </style>`;
