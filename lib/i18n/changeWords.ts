import { placesOf, serverOf } from '@/core/match/court';
import { shirtNumbers } from '@/core/match/roster';
import { scoreText, SIDES, type Side } from '@/core/match/sides';
import { setScores, type MatchState } from '@/core/match/state';
import { scoringText } from './formatWords';
import { dotted } from './text';
import type { Translate } from './translate';

/** A label and its value. */
type Fact = [string, string];

export interface Change {
  label: string;
  /** Undefined for something new. */
  before: string | undefined;
  after: string;
}

function resultFacts(t: Translate, state: MatchState, first: Side): Fact[] {
  const { teams, winner, ending } = state;
  const outcome = dotted(
    winner && t('effect.matchWon', { team: teams[winner].name }),
    ending && ending !== 'played' && t(`ending.${ending}`),
    state.nextRallyDecides && !ending && t('effect.nextRallyDecides'),
    state.nextRallyDecidesMatch && !ending && t('effect.nextRallyDecidesMatch'),
  );
  return [
    [t('format.title'), scoringText(t, state.format)],
    ...setScores(state).map((score, index): Fact => [
      t('stats.set', { set: index + 1 }),
      scoreText(score, first),
    ]),
    [t('match.change.sets'), scoreText(state.setsWon, first)],
    [t('eventType.result'), outcome || t('match.change.inPlay')],
  ];
}

const openingFacts = (t: Translate, { teams, openings }: MatchState): Fact[] =>
  Object.entries(openings).flatMap(([set, { firstServer, lineups }]) => [
    [t('match.change.firstServe', { set }), teams[firstServer].name],
    ...SIDES.map((side): Fact => {
      const { positions, liberos } = lineups[side];
      const players = [
        ...positions,
        ...liberos.map((number) => t('common.liberoNumber', { number })),
      ];
      return [t('match.change.lineup', { set, team: teams[side].name }), players.join(', ')];
    }),
  ]);

const rosterFacts = (t: Translate, { teams }: MatchState): Fact[] =>
  SIDES.map((side) => [
    t('match.change.roster', { team: teams[side].name }),
    shirtNumbers(teams[side]).join(', '),
  ]);

function playFacts(t: Translate, state: MatchState): Fact[] {
  const { teams, serving, left, phase } = state;
  if (phase !== 'playing') return [];
  const player = serverOf(state);
  return [
    [
      t('match.change.server'),
      dotted(player !== null && t('person.player', { player }), teams[serving].name),
    ],
    [t('toss.left'), teams[left].name],
    ...SIDES.map((side): Fact => [
      t('match.courtOf', { team: teams[side].name }),
      placesOf(state, side)
        .map(({ player }) => player)
        .join(', '),
    ]),
  ];
}

function listAllowanceFacts(t: Translate, { phase, teams, courts }: MatchState): Fact[] {
  if (phase !== 'playing') return [];
  return SIDES.flatMap((side): Fact[] => [
    [dotted(t('match.timeouts'), teams[side].name), String(courts[side].timeouts)],
    [dotted(t('match.substitutions'), teams[side].name), String(courts[side].substitutions.length)],
  ]);
}

/** Two teams of one name give two facts of one label, which pair off in order. */
function differences(before: Fact[], after: Fact[]): Change[] {
  const unpaired = [...before];
  return after.flatMap(([label, value]) => {
    const index = unpaired.findIndex(([other]) => other === label);
    const earlier = index < 0 ? undefined : unpaired.splice(index, 1)[0]?.[1];
    return earlier === value ? [] : { label, before: earlier, after: value };
  });
}

/** What a scorer would see differ between two states. Scores read as the teams stand before. */
export function changesBetween(t: Translate, before: MatchState, after: MatchState): Change[] {
  const factsOf = (state: MatchState) => [
    ...resultFacts(t, state, before.left),
    ...rosterFacts(t, state),
    ...openingFacts(t, state),
    ...playFacts(t, state),
    ...(before.phase === after.phase ? listAllowanceFacts(t, state) : []),
  ];
  return differences(factsOf(before), factsOf(after));
}
