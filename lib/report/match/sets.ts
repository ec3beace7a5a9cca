import { POSITION_NAMES } from '@/core/match/court';
import type { SetRecord } from '@/core/match/setRecord';
import { scoreText, SIDES, type Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { MatchFormat } from '@/core/schemas/format';
import { formatDuration, formatTime } from '@/lib/i18n/format';
import { namedPerson } from '@/lib/i18n/playerWords';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { figure, section, table, words, type Words } from '../parts';
import { letter } from './letters';

const listed = (items: string[]) =>
  items.map((item, index) => [index > 0 && ', ', html`<span class="unbroken">${item}</span>`]);

const listPositions = ({ scoreOnly, playersOnCourt }: MatchFormat) =>
  scoreOnly ? [] : POSITION_NAMES.slice(0, playersOnCourt);

const hasLiberos = ({ scoreOnly, maxLiberos }: MatchFormat) => !scoreOnly && maxLiberos > 0;

function teamRow(t: Translate, { format, teams }: MatchState, record: SetRecord, side: Side) {
  const { positions = [], liberos = [] } = record.opening?.lineups[side] ?? {};
  const own = ({ team }: { team: Side }) => team === side;
  const substitutions = record.substitutions
    .filter(own)
    .map(
      ({ playerIn, playerOut, exceptional, score }) =>
        `${t('report.exchange', { playerIn, playerOut })}${exceptional ? '*' : ''} (${scoreText(score)})`,
    );
  return [
    letter(side),
    ...listPositions(format).map((_, index) => {
      const player = positions[index];
      if (player === undefined) return null;
      return html`<b>${format.rotates ? player : namedPerson(t, teams[side], player)}</b>`;
    }),
    ...(hasLiberos(format) ? [liberos.join(', ')] : []),
    listed(record.timeouts.filter(own).map(({ score }) => scoreText(score))),
    listed(substitutions),
  ];
}

/** A column a point, with the new total in the row of the team that won it. */
const progression = ({ points }: SetRecord) =>
  html`<div class="rallies">
    <span>${SIDES.map(letter)}</span>
    ${points.map(({ team, score, serve }) => html`<span class="${team} ${!serve && 'awarded'}">${score[team]}</span>`)}
  </div>`;

export function setsSection(
  { t, language }: Words,
  state: MatchState,
  sets: SetRecord[],
  timeZone?: string,
) {
  const { format, teams } = state;
  const hasSubstitutions = !format.scoreOnly && format.subsPerSet !== null;
  const columns = [
    figure(t('tournament.column.team')),
    ...listPositions(format).map((position, index) =>
      format.rotates ? figure(position) : words(t('lineup.server', { order: index + 1 })),
    ),
    ...(hasLiberos(format) ? [figure(t('lineup.liberos'))] : []),
    words(t('report.timeouts')),
    ...(hasSubstitutions ? [words(t('report.substitutions'))] : []),
  ];

  const blocks = sets.flatMap((record) => {
    const { set, score, opening, startedAt, durationMs } = record;
    if (!opening) return [];
    const details = dotted(
      startedAt && formatTime(language, startedAt, timeZone),
      durationMs !== null && formatDuration(t, durationMs),
      t('toss.servedBy', { team: teams[opening.firstServer].name }),
    );
    const rows = SIDES.map((side) => teamRow(t, state, record, side));
    return html`<div class="${hasSubstitutions && 'substituted'} set whole spaced">
      <h3>${dotted(t('stats.set', { set }), scoreText(score))} <small>${details}</small></h3>
      ${table(columns, rows)}${progression(record)}
    </div>`;
  });
  const key = html`<small
    >${t('report.scoreKey')} ${hasSubstitutions && t('report.substitutionKey')}</small
  >`;
  return blocks.length > 0 && section(t('report.sets'), [...blocks, key]);
}
