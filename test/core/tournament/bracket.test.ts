import { expect, it } from 'vitest';
import { layoutBracket } from '@/core/tournament/view/bracket';
import { getRoundName } from '@/lib/i18n/tournamentWords';
import { translatorFor } from '@/lib/i18n/catalogues';
import { organize, describeSides } from '@/test/support/tournaments';

const SIZES = { boxWidth: 100, boxHeight: 40, columnGap: 20, rowGap: 10 };

const bracketOf = (...draft) => layoutBracket(organize(...draft).view, SIZES);
const titleOf = ({ name }) => getRoundName(translatorFor('en'), name);
const outlineOf = (...draft) =>
  bracketOf(...draft).map(
    (section) => `${titleOf(section)}: ${section.columns.map(titleOf).join(', ')}`,
  );

it('draws byes, and each fixture midway between those that feed it', () => {
  const [{ boxes, lines, width, height }] = bracketOf('singleElim', 3);
  expect(boxes.map(({ fixture, x, y }) => `${x},${y} ${describeSides(fixture)}`).sort()).toEqual([
    '0,0 T1 v Bye',
    '0,50 T2 v T3',
    '120,25 T1 v Winner of match 1',
  ]);
  expect(lines.map(({ path }) => path)).toEqual(['M100 20H110V45H120', 'M100 70H110V45H120']);
  expect([width, height]).toEqual([220, 90]);
});

it('draws the losers’ side and each placement apart', () => {
  expect(outlineOf('doubleElim', 4, { options: { secondFinal: true } })).toEqual([
    'Winners’ bracket: Winners’ round 1, Winners’ final, Final, Second final',
    'Losers’ bracket: Losers’ round 1, Losers’ final',
  ]);
  expect(outlineOf('crossover', 8)).toEqual([
    'Main draw: Semi-final, Final',
    'Third place: Third place',
    'Places 5–8: Places 5–8, Match for place 5',
    'Match for place 7: Match for place 7',
  ]);
});

it.each(['roundRobin', 'groups', 'swiss'])('has nothing to draw for %s', (format) => {
  expect(bracketOf(format, 8)).toEqual([]);
});

it.each(['playoffs', 'singleElim', 'doubleElim', 'crossover', 'modifiedPool'])(
  'lets no two boxes of %s overlap',
  (format) => {
    for (const { boxes } of [6, 9, 13, 21, 33].flatMap((teams) => bracketOf(format, teams))) {
      const covered = boxes.filter((box) =>
        boxes.some((other) => other !== box && other.x === box.x && Math.abs(other.y - box.y) < 50),
      );
      expect(covered).toEqual([]);
    }
  },
);
