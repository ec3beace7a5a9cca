import { shortenName } from '@/core/team/shortNames/shortenName';
import { fitsBox, type TextBox } from '@/core/text/textLayout';
import {
  countBracketColumns,
  getFillingBoxWidth,
  layoutSection,
  listBracketSections,
} from '@/core/tournament/view/bracket';
import { splitBracketSection } from '@/core/tournament/view/bracketParts';
import { getPlayedWinnerIndex } from '@/core/tournament/view/queries';
import type { FixtureView, TournamentView } from '@/core/tournament/view/types';
import { getRoundPath } from '@/lib/i18n/divisionWords';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle, getRoundName, listShownTeams } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { TEXT_WIDTH } from '../paper';
import { boldIf, section } from '../parts';
import { BOLD_WIDTH_FACTOR } from '../scoreSheet/textLayout';

const SIZES = { boxHeight: 43, columnGap: 16, rowGap: 7 };
/** Two lines, for the name of a round above a narrow column. */
const TITLE_HEIGHT = 24;
const NAME_FONT_SIZE = 11;
/** What a box's padding and borders, and the sets won, take of its width. */
const NAME_INSET = 23;
const MIN_COLUMN_COUNT = 3;

/** A section within these limits is printed in one piece, unless that would shorten a name. */
const WHOLE_LIMITS = { maxColumnCount: 6, maxRowCount: 16 };
const PART_LIMITS = { maxColumnCount: 4, maxRowCount: 16 };

/** A piece of a bracket that fits one page. `number` is undefined for a whole section. */
interface Part {
  title: string;
  number: number | undefined;
  fixtures: FixtureView[];
}

/** What the boxes of all parts need to know. */
interface BracketContext {
  t: Translate;
  teamNames: string[];
  partNumbersById: Map<string, number | undefined>;
  /** By the id of a fixture, the fixture that its winner plays next. */
  nextFixturesById: Map<string, FixtureView>;
}

function getBoxWidth(fixtures: FixtureView[]) {
  const columnCount = Math.max(MIN_COLUMN_COUNT, countBracketColumns(fixtures));
  return getFillingBoxWidth(TEXT_WIDTH, columnCount, SIZES.columnGap);
}

const getNameBox = (boxWidth: number): TextBox => ({
  typeface: 'print',
  width: (boxWidth - NAME_INSET) / NAME_FONT_SIZE / BOLD_WIDTH_FACTOR,
  lineCount: 1,
});

function splitSection(t: Translate, fixtures: FixtureView[]) {
  const nameBox = getNameBox(getBoxWidth(fixtures));
  const fitsOnePage =
    splitBracketSection(fixtures, WHOLE_LIMITS).length === 1 &&
    fixtures.every((fixture) =>
      listShownTeams(t, fixture).every(({ name }) => fitsBox(name, nameBox)),
    );
  return fitsOnePage ? [fixtures] : splitBracketSection(fixtures, PART_LIMITS);
}

/** Parts are numbered through the whole document. */
function listParts(t: Translate, view: TournamentView): Part[] {
  let partCount = 0;
  return listBracketSections(view).flatMap(({ heading, fixtures }) => {
    const title = getRoundPath(t, view.divisions, heading);
    const parts = splitSection(t, fixtures);
    return parts.map((part) => ({
      title,
      number: parts.length > 1 ? ++partCount : undefined,
      fixtures: part,
    }));
  });
}

const getPartName = (t: Translate, numbers: number[]) =>
  t('report.bracketPart', { number: numbers.join(', ') });

/** "Part 1 → Match 17 … → Match 25 · Part 3", with a reference only to other parts. */
function renderBoxTitle(
  { t, partNumbersById, nextFixturesById }: BracketContext,
  fixture: FixtureView,
) {
  const ownNumber = partNumbersById.get(fixture.id);
  function describeOtherParts(ids: string[]) {
    const numbers = ids
      .flatMap((id) => partNumbersById.get(id) ?? [])
      .filter((number) => number !== ownNumber);
    return !!ownNumber && numbers.length > 0 && getPartName(t, [...new Set(numbers)]);
  }
  const next = nextFixturesById.get(fixture.id);
  const source = describeOtherParts(fixture.feeders);
  const destination = next && describeOtherParts([next.id]);
  return html`<p>
    <small>${source && html`<b>${source} →</b> `}${getFixtureTitle(t, fixture)}</small>
    ${destination && html`<small><b>→ ${dotted(destination, getFixtureTitle(t, next))}</b></small>`}
  </p>`;
}

const renderTeams = ({ t, teamNames }: BracketContext, fixture: FixtureView, nameBox: TextBox) =>
  listShownTeams(t, fixture).map(({ name }, index) => {
    const label = boldIf(
      index === getPlayedWinnerIndex(fixture),
      shortenName(name, teamNames, nameBox),
    );
    return html`<p>
      <span class="grow"><span>${label}</span></span
      >${fixture.score?.setsWon[index]}
    </p>`;
  });

function renderPart(context: BracketContext, { title, number, fixtures }: Part) {
  const { t } = context;
  const boxWidth = getBoxWidth(fixtures);
  const { width, height, columns, boxes, lines } = layoutSection(fixtures, { ...SIZES, boxWidth });
  const roundNames = columns.map(
    ({ x, name }) =>
      html`<small style="left:${x}px;bottom:${height + 2}px;width:${boxWidth}px"
        >${getRoundName(t, name)}</small
      >`,
  );
  const drawnBoxes = boxes.map(
    ({ fixture, x, y }) =>
      html`<div
        class="box"
        style="left:${x}px;top:${y + TITLE_HEIGHT}px;width:${boxWidth}px;height:${SIZES.boxHeight}px"
      >
        ${renderBoxTitle(context, fixture)}${renderTeams(context, fixture, getNameBox(boxWidth))}
      </div>`,
  );
  return html`<div class="whole spaced">
    <h3>${dotted(title, !!number && getPartName(t, [number]))}</h3>
    <div class="tile" style="height:${height + TITLE_HEIGHT}px">
      <svg style="bottom:0" width="${width}" height="${height}">
        <path d="${lines.map(({ path }) => path).join('')}" fill="none" stroke="#000" />
      </svg>
      ${roundNames}${drawnBoxes}
    </div>
  </div>`;
}

/** A large bracket is split into parts, because a phone prints a document in one orientation. */
export function bracketSection(t: Translate, view: TournamentView) {
  const parts = listParts(t, view);
  const context: BracketContext = {
    t,
    teamNames: view.divisions.flatMap(({ teams }) => teams.map(({ name }) => name)),
    partNumbersById: new Map(
      parts.flatMap(({ number, fixtures }) => fixtures.map(({ id }) => [id, number])),
    ),
    nextFixturesById: new Map(
      view.fixtures.flatMap((fixture) => fixture.feeders.map((id) => [id, fixture])),
    ),
  };
  return section(
    t('tournament.bracket'),
    parts.map((part) => renderPart(context, part)),
  );
}
