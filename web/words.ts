import type { Board, MatchBoard, PublicView } from '@/core/public/types';
import { isRegularEnding } from '@/core/tournament/view/queries';
import { getRoundPath } from '@/lib/i18n/divisionWords';
import { dotted, pairingText } from '@/lib/i18n/text';
import {
  getCourtLabel,
  getFixtureTitle,
  getCourtName,
  getRoundName,
  listShownTeams,
} from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { teamsFrom } from './board';

function getSetOrEndingText(t: Translate, board: Board): string {
  if (board.kind === 'heat')
    return board.endedAt ? t('result.title') : t('heat.target', { count: board.target });
  const { ending, set } = board;
  if (!ending) return t('stats.set', { set });
  return isRegularEnding(ending) ? t('result.title') : t(`ending.${ending}`);
}

/** The current set of `board` ("Set 3") or its ending, with a mark during a conflict. */
export const getPhaseText = (t: Translate, board: Board) =>
  dotted(getSetOrEndingText(t, board), board.inConflict && t('spectator.lastAgreed'));

/** "Dunes 18–16 Breakers": the points while it is played, and the sets at the end. */
export function scoreLine(board: Board): string {
  if (board.kind === 'heat')
    return dotted(...board.pairs.map(({ name, points }) => `${name} ${points}`));
  const [a, b] = teamsFrom(board, 'A');
  return `${a.name} ${a.figure}–${b.figure} ${b.name}`;
}

export function pauseText(t: Translate, { kind }: NonNullable<MatchBoard['pause']>) {
  if (kind === 'interval') return t('match.interval.name');
  return t(kind === 'timeout' ? 'eventType.timeout' : 'effect.technicalTimeout');
}

export function pageHeading(t: Translate, { state, details }: PublicView): string {
  if (details.kind === 'tournament') return details.name;
  if (details.kind === 'court')
    return dotted(getCourtLabel(t, details.court), details.tournament.name);
  if (state?.kind === 'match') return pairingText(state.teams);
  if (details.draft) return pairingText(details.draft.teams);
  const fixture = details.partOf?.fixture;
  if (fixture?.kind === 'heat') return getRoundName(t, fixture.name);
  const teams = state?.pairs ?? (fixture && listShownTeams(t, fixture));
  return teams ? pairingText(teams) : t('common.appName');
}

export function pageSubheading(t: Translate, { state, details }: PublicView): string {
  if (details.kind === 'court') return t(`discipline.${details.tournament.discipline}`);
  if (details.kind === 'tournament') {
    const { discipline, progress } = details;
    return dotted(
      t(`discipline.${discipline}`),
      progress.total > 0 && t('organizer.progress', progress),
    );
  }
  if (!details.partOf) {
    const discipline = state?.kind === 'match' ? state.discipline : details.draft?.discipline;
    return dotted(discipline && t(`discipline.${discipline}`), details.court);
  }
  const { tournament, fixture, divisions } = details.partOf;
  const stage = fixture.kind !== 'heat' && getRoundPath(t, divisions, fixture);
  return dotted(
    getFixtureTitle(t, fixture),
    stage,
    getCourtName(t, tournament.courts, fixture.court),
  );
}

export function pageTitle(t: Translate, view: PublicView | null): string {
  if (!view) return t('spectator.unavailable');
  const { state, details } = view;
  return details.kind === 'match' && state?.kind === 'match'
    ? scoreLine(state)
    : pageHeading(t, view);
}
