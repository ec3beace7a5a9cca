import type { HistoryEntry, Match } from '@/core/match/replay';
import { scoreText } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { isIncident } from '@/core/scoreSheet/incidents';
import { effectText, entryText } from '@/lib/i18n/matchWords';
import { namedPerson } from '@/lib/i18n/playerWords';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import { figure, section, table, words } from '../parts';
import { lettered } from './letters';

const whenColumns = (t: Translate) => [figure(t('report.set')), figure(t('report.score'))];

export function sanctionsSection(t: Translate, { sanctions, teams }: MatchState) {
  const headings = [t('tournament.column.team'), t('report.person'), t('eventType.sanction')];
  const rows = sanctions.map((given) => [
    given.set,
    scoreText(given.score),
    lettered(teams, given.team),
    'person' in given && namedPerson(t, teams[given.team], given.person),
    t(`sanction.${given.kind}`),
  ]);
  return section(t('stats.sanctions'), [table([...whenColumns(t), ...headings.map(words)], rows)]);
}

const isIncomplete = ({ kind }: { kind: string }) => kind === 'incomplete';

export function incidentsSection(t: Translate, { history, state: { teams } }: Match) {
  function getTargetText({ action }: HistoryEntry) {
    if (action.type !== 'correction' || !('targetId' in action.payload)) return null;
    const { targetId } = action.payload;
    const target = history.find(({ event }) => event.id === targetId);
    if (!target) return null;
    const score = scoreText(target.score);
    return action.payload.kind === 'rally' ? t('report.correctedRally', { score }) : score;
  }

  const rows = history.filter(isIncident).map((entry) => {
    const forfeits = entry.effects
      .filter(isIncomplete)
      .map((effect) => effectText(t, teams, effect));
    const text = dotted(entryText(t, teams, entry), getTargetText(entry), ...forfeits);
    // A result's own score is the nominal one that it gave, not the one at which it came.
    return [entry.set, entry.action.type !== 'result' && scoreText(entry.score), text];
  });
  const columns = [...whenColumns(t), words(t('report.incident'))];
  return rows.length > 0 && section(t('report.incidents'), [table(columns, rows)]);
}
