import { bySide, type Score, type Side } from '@/core/match/sides';
import type { Remark } from '@/core/scoreSheet/remarks';
import type { SanctionEntry } from '@/core/scoreSheet/scoreSheet';
import type { Transition } from '@/core/scoreSheet/transitions';
import { formatDateTime, formatDuration } from '@/lib/i18n/format';
import { effectText, entryText, teamNamedBy } from '@/lib/i18n/matchWords';
import { dotted } from '@/lib/i18n/text';
import { formatScore, getLetter, getTeamOrder, type SheetContext } from './context';

/** Remarks name a team by its letter, as every other box does. */
const getLetterNames = ({ t, sheet }: SheetContext) =>
  bySide((side) => ({ name: t('scoreSheet.teamLetter', { letter: getLetter(sheet, side) }) }));

/** "Set 2, 12:10", with the points of `team` first, or of team A if the remark concerns neither. */
function formatStamp({ t, sheet }: SheetContext, set: number, score: Score, team: Side | null) {
  return `${t('stats.set', { set })}, ${formatScore(score, team ?? getTeamOrder(sheet)[0])}`;
}

function formatIncident(context: SheetContext, transition: Transition) {
  const { before, action, effects } = transition;
  const names = getLetterNames(context);
  const forfeits = effects
    .filter(({ kind }) => kind === 'incomplete')
    .map((effect) => effectText(context.t, names, effect));
  return dotted(
    formatStamp(context, before.set, before.score, teamNamedBy(action)),
    entryText(context.t, names, transition),
    ...forfeits,
  );
}

function formatSanction(context: SheetContext, sanction: SanctionEntry) {
  const { team, set, score } = sanction;
  const action = { type: 'sanction', team, payload: sanction } as const;
  return dotted(
    formatStamp(context, set, score, team),
    entryText(context.t, getLetterNames(context), { action, event: { set } }),
  );
}

function formatRemark(context: SheetContext, remark: Remark): string {
  const { t, language, timeZone } = context;
  switch (remark.kind) {
    case 'lateStart':
      return t('scoreSheet.lateStart', { duration: formatDuration(t, remark.delayMs) });
    case 'incident':
      return dotted(formatIncident(context, remark.transition), remark.protestText);
    case 'reopening': {
      const time = formatDateTime(language, remark.reopenedAt, timeZone);
      return t('scoreSheet.reopened', { time, reason: remark.reason });
    }
    case 'text':
      return remark.text;
  }
}

export const listRemarkTexts = (context: SheetContext, sanctions: readonly SanctionEntry[]) => [
  ...sanctions.map((sanction) => formatSanction(context, sanction)),
  ...context.sheet.remarks.map((remark) => formatRemark(context, remark)),
];
