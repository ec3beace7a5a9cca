import {
  layoutBracket,
  type BracketSection,
  type BracketSizes,
} from '@/core/tournament/view/bracket';
import { groupBy } from '@/core/tournament/lists';
import type { TournamentView } from '@/core/tournament/view/types';
import { getRoundPath } from '@/lib/i18n/divisionWords';
import { getFixtureTitle, getRoundName } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { TEXT_WIDTH } from '../paper';
import { section } from '../parts';
import { contestants } from './schedule';

const TITLE_HEIGHT = 14;
const ROWS_A_PAGE = 16;
const COLUMNS_A_PAGE = { fewest: 3, most: 6 };

function sizesFor(columns: number): BracketSizes {
  const columnGap = 16;
  const boxWidth = Math.floor((TEXT_WIDTH + columnGap) / columns) - columnGap;
  return { boxWidth, boxHeight: 43, columnGap, rowGap: 7 };
}

/** A bracket larger than a page is cut into page-sized tiles, and so stays readable at any size. */
function tiles(t: Translate, part: BracketSection, columns: number, title: string) {
  const { boxWidth, boxHeight, columnGap, rowGap } = sizesFor(columns);
  const [across, down] = [columns * (boxWidth + columnGap), ROWS_A_PAGE * (boxHeight + rowGap)];
  const byTile = groupBy(
    part.boxes,
    ({ x, y }) => `${Math.floor(x / across)} ${Math.floor(y / down)}`,
  );
  const lines = part.lines.map(({ path }) => path).join('');

  return [...byTile.values()].map((boxes) => {
    const left = Math.min(...boxes.map(({ x }) => x));
    const top = Math.min(...boxes.map(({ y }) => y));
    const width = Math.max(...boxes.map(({ x }) => x)) + boxWidth - left;
    const height = Math.max(...boxes.map(({ y }) => y)) + boxHeight - top;
    const at = (x: number, y: number) => `left:${x - left}px;top:${y}px;width:${boxWidth}px`;

    const titles = part.columns
      .filter(({ x }) => x >= left && x < left + width)
      .map(({ x, name }) => html`<small style="${at(x, 0)}">${getRoundName(t, name)}</small>`);
    const drawn = boxes.map(({ fixture, x, y }) => {
      const sides = contestants(t, fixture).map(
        (name, index) =>
          html`<p><span class="grow">${name}</span>${fixture.score?.setsWon[index]}</p>`,
      );
      return html`<div class="box" style="${at(x, y - top + TITLE_HEIGHT)};height:${boxHeight}px">
        <small>${getFixtureTitle(t, fixture)}</small>${sides}
      </div>`;
    });
    return html`<div class="whole spaced">
      <h3>${title}</h3>
      <div class="tile" style="height:${height + TITLE_HEIGHT}px">
        <svg
          style="bottom:0"
          width="${width}"
          height="${height}"
          viewBox="${left} ${top} ${width} ${height}"
        >
          <path d="${lines}" fill="none" stroke="#000" />
        </svg>
        ${titles}${drawn}
      </div>
    </div>`;
  });
}

export function bracketSection(t: Translate, view: TournamentView) {
  const { fewest, most } = COLUMNS_A_PAGE;
  const rounds = layoutBracket(view, sizesFor(most)).map((part) => part.columns.length);
  const columns = Math.min(most, Math.max(fewest, ...rounds));
  const parts = layoutBracket(view, sizesFor(columns));
  return section(
    t('tournament.bracket'),
    parts.flatMap((part) => tiles(t, part, columns, getRoundPath(t, view.divisions, part))),
  );
}
