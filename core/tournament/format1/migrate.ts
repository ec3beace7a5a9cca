import { MAX_WINDOWS, type PlayWindow } from '@/core/schemas/calendar';
import type { MatchFormat } from '@/core/schemas/format';
import type { Stage } from '@/core/schemas/stage';
import type { Court, Division, Tournament } from '@/core/schemas/tournament';
import { addDaysToDate, countDaysBetween, minutesAfter } from '../clock';
import { createCourt, DEFAULT_PLANNING, getFirstDivisionId } from '../defaults';
import { toEntrant } from '../entrants';
import { range } from '../lists';
import { mapDivisionStages } from '../record';
import { RANKING_PRESETS } from '../standings/presets';
import { buildStages } from '../templates/buildStages';
import { getOptionChoices, UNUSED_OPTIONS } from '../templates/options';
import { convertFixtures, recoverEntries, takeStageFixtures } from './fixtures';
import type { Format1Schedule, Format1Tournament } from './schema';

/** The formats in which `laterMatchFormat` applied to the last four, or to the final. */
const FORMATS_WITH_FINALS = ['singleElim', 'doubleElim', 'custom'];

/** The formats in which it applied to every knockout. */
const FORMATS_WITH_KNOCKOUTS = ['playoffs', 'crossover', 'modifiedPool'];

/** The most by which a clock change shortens a day. */
const CLOCK_CHANGE_MINUTES = 60;

/** A court that was removed while a fixture still names it comes back as a closed one. */
function migrateCourts({ id, courts, schedule }: Format1Tournament): Court[] {
  const names = new Map(courts.map((court) => [court.id, court.name]));
  const usedNumbers = schedule?.fixtures.flatMap(({ court }) => court ?? []) ?? [];
  return [...new Set([...names.keys(), ...usedNumbers])].map((number) => ({
    ...createCourt(id, number),
    name: names.get(number) ?? '',
    isClosed: !names.has(number),
  }));
}

/** One window for each day. It uses no time zone data, which can differ between devices. */
function migrateWindows({
  startDate,
  endDate,
  startTime,
  lastStart,
  schedule,
}: Format1Tournament): PlayWindow[] {
  const times = (schedule?.fixtures.flatMap(({ time }) => time ?? []) ?? []).sort();
  const [firstTime, lastTime] = [times[0], times.at(-1)];
  const scheduledDays =
    firstTime && lastTime
      ? countDaysBetween(firstTime, minutesAfter(lastTime, CLOCK_CHANGE_MINUTES))
      : 0;
  const dayCount = 1 + Math.max(scheduledDays, endDate ? countDaysBetween(startDate, endDate) : 0);
  const minuteBeforeStart = minutesAfter(`${startDate}T${startTime}Z`, -1).slice(11, 16);
  return range(Math.min(dayCount, MAX_WINDOWS)).map((offset) => ({
    date: addDaysToDate(startDate, offset),
    firstStart: startTime,
    lastStart: lastStart ?? minuteBeforeStart,
    courtIds: null,
  }));
}

/** The options of the draw. A Swiss tournament that was ended early has only the rounds that it kept. */
function getDrawnOptions({ options, fixtures }: Format1Schedule) {
  const keptRounds = fixtures
    .filter(({ stage, sides }) => stage === 'swiss' && !sides.every(({ kind }) => kind === 'bye'))
    .map(({ round }) => round);
  return { ...options, swissRounds: Math.max(1, ...keptRounds) };
}

function migrateMatchFormats(
  record: Format1Tournament,
  { format, teams }: Division,
  stage: Stage,
): Stage {
  const { laterMatchFormat } = record;
  const isLaterStage = stage.kind === 'knockout' && FORMATS_WITH_KNOCKOUTS.includes(format);
  const matchFormat = (isLaterStage && laterMatchFormat) || record.matchFormat;
  const finalsMatchFormat = FORMATS_WITH_FINALS.includes(format) ? laterMatchFormat : null;

  const toNominalSets = ({ setsToWin, pointsPerSet }: MatchFormat) =>
    range(setsToWin).map(() => pointsPerSet);
  const score = {
    regular: toNominalSets(matchFormat),
    finals: toNominalSets(finalsMatchFormat ?? matchFormat),
  };
  const walkoverScores = Object.fromEntries(
    teams.filter(({ withdrawnAt }) => withdrawnAt).map(({ id }) => [id, score]),
  );
  return { ...stage, matchFormat, finalsMatchFormat, walkoverScores };
}

/** Gives `draft` the stages and fixtures of `schedule`, and sets the options that it was drawn with. */
function migrateDraw(draft: Division, schedule: Format1Schedule): Division {
  const [firstStage] = draft.stages;
  const drawnOptions = getDrawnOptions(schedule);
  const choices: Record<string, unknown> = getOptionChoices({ ...draft, options: drawnOptions });
  const offeredOptions = Object.fromEntries(
    Object.entries(drawnOptions).filter(([key]) => choices[key]),
  );

  const queue = convertFixtures(schedule, firstStage.id);
  const stages = buildStages(draft, {
    settings: firstStage,
    options: { ...UNUSED_OPTIONS, ...drawnOptions },
    firstEntries: recoverEntries(
      firstStage,
      queue,
      draft.teams.map(({ id }) => id),
    ),
  });
  const isPinned = schedule.format === 'custom';
  return mapDivisionStages(
    { ...draft, stages, options: { ...draft.options, ...offeredOptions } },
    (stage) => ({
      ...stage,
      fixtures: takeStageFixtures(stage, queue).map((fixture) =>
        isPinned ? { ...fixture, isPinned } : fixture,
      ),
    }),
  );
}

function migrateDivision(record: Format1Tournament): Division {
  const { schedule, matchFormat, matchMinutes, standingsRule } = record;
  const outline = {
    id: getFirstDivisionId(record.id),
    name: '',
    teams: record.teams.map((team) => ({ ...toEntrant(team), withdrawnAt: team.withdrawnAt })),
    format: schedule?.format ?? record.format,
    options: record.options,
    courtIds: null,
  };
  const settings = {
    matchFormat,
    finalsMatchFormat: null,
    matchMinutes,
    rankingRule: RANKING_PRESETS[standingsRule],
  };
  const draft = { ...outline, stages: buildStages(outline, { settings }) };
  const division = schedule ? migrateDraw(draft, schedule) : draft;
  return mapDivisionStages(division, (stage) => migrateMatchFormats(record, division, stage));
}

/**
 * Converts a tournament of stored format 1. Fixtures, matches, match numbers and court numbers keep
 * their identity. Every new id derives from an old one, so the server and all devices agree.
 */
export function migrateTournament(record: Format1Tournament): Tournament {
  const { id, name, discipline, timeZone, schedule, updatedAt } = record;
  const courts = migrateCourts(record);
  return {
    id,
    name,
    discipline,
    timeZone,
    courts,
    lastCourtNumber: Math.max(0, ...courts.map(({ number }) => number)),
    windows: migrateWindows(record),
    season: null,
    delays: [],
    planning: DEFAULT_PLANNING,
    divisions: [migrateDivision(record)],
    isDrawn: schedule !== null,
    isLocked: schedule?.locked ?? false,
    discardedMatchIds: [],
    updatedAt,
  };
}
