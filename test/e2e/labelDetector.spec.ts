import { findLabelFaults } from '@/scripts/check/labels/findLabelFaults';
import { expect, test } from './support/test';

/** Every character is `1ch` wide. */
const PAGE_STYLE = '<style>body, input { margin: 0; font: 20px/24px monospace }</style>';

const CASES = {
  'an ellipsis': [
    '<p style="width: 8ch; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">Saved team</p>',
    ['truncated: team'],
  ],
  'a line clamp': [
    '<p style="width: 8ch; overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1">Saved team</p>',
    ['truncated: team'],
  ],
  'text that an ancestor clips': [
    '<div style="width: 8ch; height: 24px; overflow: hidden"><div>Saved team</div></div>',
    ['clipped: team'],
  ],
  'text beyond the side of the window': [
    '<p style="position: fixed; left: calc(100vw - 8ch); white-space: nowrap">Saved team</p>',
    ['clipped: team'],
  ],
  'a word broken across lines': [
    '<p style="width: 8ch; overflow-wrap: break-word">Aufschläge</p>',
    ['broken: Aufschläge'],
  ],
  'a wide value': ['<input value="88" style="width: 1ch">', ['wider than its field: 88']],
  'a wide placeholder': [
    '<input placeholder="None" style="width: 2ch">',
    ['wider than its field: None'],
  ],
  'a tall value': ['<input value="88" style="height: 10px">', ['clipped: 88']],
  'nothing for a wrap at a space or a hyphen': ['<p style="width: 6ch">Saved play-offs</p>', []],
  'nothing for a wrap at a soft hyphen': ['<p style="width: 8ch">Auf&shy;schläge</p>', []],
  'nothing for text that scrolls into view': [
    '<p style="width: 8ch; overflow: auto; white-space: nowrap">Saved team</p>',
    [],
  ],
} as const;

for (const [description, [html, expected]] of Object.entries(CASES)) {
  test(`the label check reports ${description}`, async ({ page }) => {
    await page.setContent(PAGE_STYLE + html);

    const faults = await findLabelFaults(page);

    expect(
      faults.flatMap(({ kind, words }) => words.map(({ word }) => `${kind}: ${word}`)),
    ).toEqual(expected);
  });
}
