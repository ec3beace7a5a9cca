import { html } from '../html';
import { GAP, SHEET_SIZE } from './context';
import { LINE_HEIGHT } from './textLayout';

/** The form is grey and its entries are black, so that a photocopy loses nothing. */
export const SHEET_STYLES = html`<style>
  .page {
    width: ${SHEET_SIZE.width}px;
    height: ${SHEET_SIZE.height}px;
    margin: 0 auto;
    font-family: Helvetica, Arial, Roboto, sans-serif;
    line-height: ${LINE_HEIGHT};
    break-inside: avoid;
  }
  .page + .page {
    break-before: page;
  }
  @media screen {
    .page {
      content-visibility: auto;
    }
    .page + .page {
      margin-top: 40px;
    }
  }
  .across,
  .beside {
    display: flex;
  }
  .stack > * + * {
    margin-top: ${GAP}px;
  }
  .beside > * + * {
    margin-left: ${GAP}px;
  }
  .box {
    position: relative;
    width: max-content;
  }
  .lineup-column {
    position: relative;
  }
  .box::after,
  .lineup-column::after {
    content: '';
    position: absolute;
    top: 0;
    right: 0;
    bottom: 0;
    left: 0;
    border: 1px solid #000;
  }
  .lineup-column::after {
    border-color: #555;
    border-width: 0 1px 0 0;
  }
  p,
  .rounds > i {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    padding: 0 1px 0 3px;
    border: solid #aaa;
    border-width: 0 1px 1px 0;
    text-align: center;
  }
  .caption,
  .text,
  .strong {
    justify-content: flex-start;
    text-align: left;
  }
  .number,
  .score {
    padding: 0;
  }
  .title,
  .strong,
  .number {
    font-size: 10.5px;
    font-weight: 700;
  }
  .title {
    background: #dcdcdc;
  }
  .label,
  .caption {
    color: #444;
    font-size: 7px;
  }
  .label {
    background: #f1f1f1;
  }
  .caption {
    padding-top: 1px;
    border-bottom: 0;
  }
  .score {
    font-size: 9px;
    white-space: nowrap;
  }
  .vertical {
    display: flex;
    flex: none;
    justify-content: center;
    transform: rotate(-90deg);
  }
  .circle {
    position: relative;
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    width: 15px;
    height: 13px;
    border: 1px solid #000;
    border-radius: 50%;
    font-size: 9px;
    white-space: nowrap;
  }
  .cross {
    position: absolute;
    width: 17px;
    height: 17px;
  }
  .rounds,
  .points {
    display: grid;
    grid-auto-flow: column;
    grid-auto-columns: minmax(0, 1fr);
  }
  .rounds > i,
  .won,
  .penalty {
    position: relative;
  }
  i {
    font-style: normal;
    white-space: nowrap;
  }
  .rounds > i {
    padding: 2px 0 0;
    font-weight: 700;
  }
  .rounds small {
    color: #777;
    font-size: 4.5px;
    text-align: right;
  }
  .rounds > i > small {
    position: absolute;
    top: 0;
    right: 0;
  }
  .rounds > small,
  .points {
    border: solid #aaa;
    border-width: 0 1px 1px 0;
  }
  .points {
    color: #666;
  }
  .points > i {
    display: flex;
    align-items: center;
    justify-content: center;
  }
  .points > .won,
  .points > .penalty {
    color: #000;
  }
  .won::after,
  .penalty::after {
    content: '';
    position: absolute;
    box-sizing: border-box;
    width: 1.5em;
  }
  .won::after {
    border-top: 1px solid #000;
    transform: rotate(-35deg) scaleY(0.4);
  }
  .penalty::after {
    width: 1.8em;
    height: 1.45em;
    border: 1px solid #000;
    border-radius: 50%;
  }
  .lines {
    padding: 2px 3px 0;
    font-family: inherit;
  }
  .signature {
    width: 100%;
    height: 100%;
  }
</style>`;
