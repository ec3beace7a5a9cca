import { html } from '../html';

export const MATCH_STYLES = html`<style>
  h2 {
    margin-top: 7px;
  }
  dl {
    column-gap: 16px;
  }
  .letter {
    display: inline-block;
    width: 13px;
    border: 1px solid #000;
    border-radius: 3px;
    font-size: 9px;
    line-height: 11px;
    text-align: center;
    vertical-align: 1px;
  }
  .letter.A {
    background: #000;
    color: #fff;
  }
  .result td {
    font-size: 14px;
  }
  .result .figure {
    min-width: 48px;
    white-space: nowrap;
  }
  .verdict {
    margin-top: 4px;
    font-size: 12px;
    font-weight: 700;
  }
  .set h3 small {
    margin-left: 8px;
    font-size: 10px;
  }
  .set td.words {
    font-size: 10px;
  }
  .substituted th:nth-last-child(2) {
    width: 84px;
  }
  .rallies {
    display: grid;
    grid-template-columns: repeat(55, 1fr);
    grid-auto-rows: 27px;
    row-gap: 4px;
    margin-top: 3px;
    font-size: 9px;
    line-height: 13px;
    text-align: center;
    white-space: nowrap;
  }
  .rallies > .A,
  .rallies > .B {
    height: 13px;
    margin-right: 1px;
    border-radius: 2px;
    background: #ddd;
  }
  .rallies > .B {
    margin-top: 14px;
  }
  .rallies .letter {
    display: block;
    width: 12px;
    margin-bottom: 1px;
  }
  .awarded {
    font-weight: 700;
    text-decoration: underline;
  }
  .roster td {
    padding-top: 1px;
    padding-bottom: 1px;
    font-size: 10px;
    line-height: 1.1;
  }
  .roster td:last-child {
    width: 1%;
    font-size: 9px;
    overflow-wrap: normal;
  }
  .roster th:nth-child(4) {
    min-width: 54px;
  }
  .roster dl {
    margin: 4px 0 0;
  }
  .chart {
    display: block;
    width: 100%;
    height: 30px;
  }
  .remarks {
    padding: 4px 5px;
    border: 1px solid #999;
    white-space: pre-wrap;
  }
  section:last-of-type {
    break-before: avoid;
  }
  .signature {
    margin-top: 26px;
    padding-top: 2px;
    border-top: 1px solid;
  }
</style>`;
