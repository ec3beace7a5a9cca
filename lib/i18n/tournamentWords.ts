import type { Court, TournamentFormat } from '@/core/schemas/tournament';
import type { SectionName } from '@/core/tournament/view/bracket';
import type { Clash } from '@/core/tournament/timetable/clashes';
import { isByDefault, isPendingSecondFinal } from '@/core/tournament/view/queries';
import type { TournamentViolation } from '@/core/tournament/violation';
import type {
  Dispute,
  FixtureView,
  GroupTable,
  SideView,
  StageLabel,
  TableKind,
  TableLine,
  TournamentStatus,
} from '@/core/tournament/view/types';
import { dotted } from './text';
import type { Translate } from './translate';

type CourtLabel = Pick<Court, 'number' | 'name'>;

const isLettered = (kind: TableKind) => kind === 'group' || kind === 'pool' || kind === 'heat';

export const getFormatName = (t: Translate, format: TournamentFormat) =>
  t(`tournament.format.${format}`);

export const getFormatExplanation = (t: Translate, format: TournamentFormat) =>
  t(`tournament.explanation.${format}`);

export const getStatusName = (t: Translate, status: TournamentStatus) =>
  t(`tournament.status.${status}`);

/** Of a fixture, or of a column or a section of the bracket. */
export function getRoundName(t: Translate, name: SectionName) {
  // Most languages have a word of their own for these two rounds.
  if (name.kind === 'roundOf' && (name.teams === 16 || name.teams === 32)) {
    return t(`tournament.stage.roundOf${name.teams}`);
  }
  return t(`tournament.stage.${name.kind}`, 'letter' in name ? { group: name.letter } : name);
}

/** Gold, Silver or the organizer's own name. Empty for a stage that has none. */
export const getStageName = (t: Translate, label: StageLabel | null) =>
  label?.name || (label?.title ? t(`tournament.stageTitle.${label.title}`) : '');

export const getFixtureTitle = (
  t: Translate,
  { number, state }: Pick<FixtureView, 'number' | 'state'>,
) => (number === null || state === 'bye' ? t('tournament.bye') : t('tournament.match', { number }));

export function getSideName(t: Translate, side: SideView): string {
  switch (side.kind) {
    case 'team':
      return side.team.name;
    case 'bye':
      return t('tournament.bye');
    case 'place':
      return t(`tournament.side.${isLettered(side.table) ? side.table : 'table'}`, {
        place: side.place,
        group: side.letter,
      });
    default:
      return t(`tournament.side.${side.kind}`, side);
  }
}

export const getTableName = (
  t: Translate,
  { kind, letter }: Pick<GroupTable, 'kind' | 'letter'>,
) =>
  isLettered(kind) ? t(`tournament.stage.${kind}`, { group: letter }) : t('tournament.standings');

export const getCourtLabel = (t: Translate, { number, name }: CourtLabel) =>
  name || t('tournament.court', { number });

/** Returns an empty string if `courtNumber` is null or not in `courts`. */
export function getCourtName(
  t: Translate,
  courts: CourtLabel[],
  courtNumber: number | null,
): string {
  const court = courts.find(({ number }) => number === courtNumber);
  return court ? getCourtLabel(t, court) : '';
}

export function getStateName(t: Translate, fixture: FixtureView): string {
  const { state, score } = fixture;
  if (state === 'bye') return t('tournament.bye');
  if (isPendingSecondFinal(fixture)) return t('tournament.state.ifNeeded');
  if (state !== 'finished') return t(`tournament.state.${state}`);
  const ending = score?.ending;
  if (
    ending === 'awarded' ||
    ending === 'incomplete' ||
    ending === 'draw' ||
    ending === 'doubleDefault'
  ) {
    return t(`ending.${ending}`);
  }
  return t(isByDefault(fixture) ? 'tournament.state.byDefault' : 'tournament.state.finished');
}

export const getDisputeText = (t: Translate, dispute: Dispute) =>
  t(`tournament.dispute.${dispute}`);

function getTieBreakText(t: Translate, { aheadBy, isAmongTied }: TableLine) {
  const text = aheadBy && t(`tournament.tieBreak.${aheadBy}`);
  return text && isAmongTied ? t('tournament.amongTied', { text }) : text;
}

/** What stands under a team's name in a table. */
export const getLineNote = (t: Translate, line: TableLine) =>
  dotted(
    line.team.withdrawnAt && t('entrant.withdrawn'),
    line.played > 0 && getTieBreakText(t, line),
  );

/** Who played or will play. A side without a colour is not known yet. */
export const listShownTeams = (
  t: Translate,
  { score, sides }: FixtureView,
): { name: string; id?: string; colour?: string }[] =>
  score?.teams ??
  sides.map((side) => (side.kind === 'team' ? side.team : { name: getSideName(t, side) }));

export const getTournamentViolationText = (t: Translate, violation: TournamentViolation) =>
  t(
    `tournament.refusal.${violation.code}`,
    'matchIds' in violation ? { count: violation.count } : violation,
  );

export const getClashText = (t: Translate, clash: Clash) =>
  t(`tournament.clash.${clash.kind}`, clash);
