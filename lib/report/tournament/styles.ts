import { html } from '../html';

export const TOURNAMENT_STYLES = html`<style>
  .follow {
    text-align: right;
  }
  .qr {
    width: 104px;
    margin: -10px -6px -6px -12px;
  }
  .ranking {
    columns: 3;
    font-size: 12px;
  }
  .ranking p {
    display: flex;
    gap: 8px;
    padding: 3px 0;
    border-bottom: 1px solid #ccc;
  }
  .ranking b {
    flex: none;
    width: 22px;
    text-align: right;
  }
  .schedule h3 {
    margin-top: 8px;
  }
  .tile {
    position: relative;
  }
  .tile > * {
    position: absolute;
  }
  .box .grow {
    overflow: hidden;
    text-overflow: ellipsis;
  }
  .box {
    white-space: nowrap;
    padding: 1px 5px;
    border: 1px solid;
    border-radius: 4px;
  }
  .box p {
    display: flex;
    justify-content: space-between;
    gap: 4px;
  }
</style>`;

export const ORDER_OF_PLAY_STYLES = html`<style>
  .order + .order {
    break-before: page;
  }
  @media screen {
    .order,
    .schedule {
      content-visibility: auto;
      contain-intrinsic-height: auto 600px;
    }
    .whole.spaced {
      content-visibility: auto;
      contain-intrinsic-height: auto 120px;
    }
    .order + .order {
      margin-top: 48px;
    }
  }
  .order table {
    margin-top: 10px;
  }
  .side {
    display: flex;
    gap: 3px;
    align-items: center;
    margin: 1px 0;
    font-size: 12px;
  }
  .side i {
    flex: none;
    width: 32px;
    height: 19px;
    border: 1px solid;
    font-style: normal;
    line-height: 17px;
    text-align: center;
  }
</style>`;

export const PASS_STYLES = html`<style>
  .pass {
    display: inline-block;
    width: 50%;
    min-height: 330px;
    padding: 14px 20px;
    border: 1px dashed #666;
    text-align: center;
    vertical-align: top;
  }
  .pass h1 {
    margin: 2px 0;
  }
  .pass h1.long {
    max-height: 36px;
    overflow: hidden;
    font-size: 15px;
    line-height: 18px;
  }
  .pass b {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  small {
    display: block;
    margin-top: 3px;
  }
  .qr {
    display: block;
    width: 168px;
    margin: 0 auto;
  }
</style>`;
