import type { Court, StandingsRule, TournamentFormat } from '@/core/schemas/tournament';
import type { SectionName } from '@/core/tournament/bracket';
import type { Clash } from '@/core/tournament/clashes';
import { isByDefault, isPendingSecondFinal } from '@/core/tournament/queries';
import type { TournamentRefusal } from '@/core/tournament/refusal';
import type {
  Dispute,
  FixtureView,
  GroupTable,
  SideView,
  TableKind,
  TableLine,
  TieBreak,
  TournamentStatus,
} from '@/core/tournament/types';
import { dotted } from './text';
import type { Translate } from './translate';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then AA, AB and so on. */
const groupLetter = (group: number) =>
  LETTERS.charAt(Math.floor(group / LETTERS.length) - 1) + LETTERS.charAt(group % LETTERS.length);

const isLettered = (kind: TableKind) => kind === 'group' || kind === 'pool' || kind === 'heat';

export const formatName = (t: Translate, format: TournamentFormat) =>
  t(`tournament.format.${format}`);

export const formatExplanation = (t: Translate, format: TournamentFormat) =>
  t(`tournament.explanation.${format}`);

export const statusName = (t: Translate, status: TournamentStatus) =>
  t(`tournament.status.${status}`);

/** Of a fixture, or of a column or a section of the bracket. */
export function stageName(t: Translate, name: SectionName) {
  // Most languages have a word of their own for these two rounds.
  if (name.kind === 'roundOf' && (name.teams === 16 || name.teams === 32)) {
    return t(`tournament.stage.roundOf${name.teams}`);
  }
  return t(
    `tournament.stage.${name.kind}`,
    'group' in name ? { group: groupLetter(name.group) } : name,
  );
}

export const fixtureTitle = (
  t: Translate,
  { number, state }: Pick<FixtureView, 'number' | 'state'>,
) => (number === null || state === 'bye' ? t('tournament.bye') : t('tournament.match', { number }));

export function sideName(t: Translate, side: SideView): string {
  switch (side.kind) {
    case 'team':
      return side.team.name;
    case 'bye':
      return t('tournament.bye');
    case 'place':
      return t(`tournament.side.${isLettered(side.table) ? side.table : 'table'}`, {
        place: side.place,
        group: groupLetter(side.group),
      });
    default:
      return t(`tournament.side.${side.kind}`, side);
  }
}

export const tableName = (t: Translate, { kind, group }: Pick<GroupTable, 'kind' | 'group'>) =>
  isLettered(kind)
    ? t(`tournament.stage.${kind}`, { group: groupLetter(group) })
    : t('tournament.standings');

export const courtName = (t: Translate, { id, name }: Court) =>
  name || t('tournament.court', { number: id });

/** Returns an empty string if `courtId` is null or not in `courts`. */
export function getCourtName(t: Translate, courts: Court[], courtId: number | null): string {
  const court = courts.find(({ id }) => id === courtId);
  return court ? courtName(t, court) : '';
}

export function stateName(t: Translate, fixture: FixtureView): string {
  const { state, score } = fixture;
  if (state === 'bye') return t('tournament.bye');
  if (isPendingSecondFinal(fixture)) return t('tournament.state.ifNeeded');
  if (state !== 'finished') return t(`tournament.state.${state}`);
  const ending = score?.ending;
  if (ending === 'awarded' || ending === 'incomplete') return t(`ending.${ending}`);
  return t(isByDefault(fixture) ? 'tournament.state.byDefault' : 'tournament.state.finished');
}

export const disputeText = (t: Translate, dispute: Dispute) => t(`tournament.dispute.${dispute}`);

const tieBreakText = (t: Translate, rule: TieBreak) => t(`tournament.tieBreak.${rule}`);

/** What stands under a team's name in a table. */
export const lineNote = (t: Translate, { team, played, aheadBy }: TableLine) =>
  dotted(
    team.withdrawnAt && t('entrant.withdrawn'),
    played > 0 && aheadBy && tieBreakText(t, aheadBy),
  );

/** Who played or will play. A side without a colour is not known yet. */
export const teamsOf = (
  t: Translate,
  { score, sides }: FixtureView,
): { name: string; id?: string; colour?: string }[] =>
  score?.teams ??
  sides.map((side) => (side.kind === 'team' ? side.team : { name: sideName(t, side) }));

export const standingsRuleName = (t: Translate, rule: StandingsRule) =>
  t(`tournament.rule.${rule}`);

export const standingsRuleText = (t: Translate, rule: StandingsRule) =>
  t(`tournament.ruleText.${rule}`);

export const tournamentRefusalText = (t: Translate, refusal: TournamentRefusal) =>
  t(`tournament.refusal.${refusal.code}`, refusal);

export const clashText = (t: Translate, clash: Clash) => t(`tournament.clash.${clash.kind}`, clash);
