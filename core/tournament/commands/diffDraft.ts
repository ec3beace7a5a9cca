import { dequal } from 'dequal';
import { ok } from '@/core/result';
import { stageSettingsSchema } from '@/core/schemas/stage';
import type { Division, Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { isNameTaken } from '../entrants';
import { findDivision, findEntrant, findStage, listStages, listTeams } from '../record';
import { TEMPLATES } from '../templates';
import { OPTION_KEYS } from '../templates/options';
import { NO_SUMMARIES } from '../view/resolve';
import type { TournamentResult } from '../violation';
import { applyEdits } from './applyCommand';
import { toDraft } from './draw';

/** The edits of one kind that bring `current` closer to `target`. */
type DiffStep = (current: Tournament, target: Tournament) => (TournamentEdit | false | undefined)[];

type Identified = { id: string };

const listMissing = <T extends Identified>(items: T[], others: Identified[]) =>
  items.filter((item) => !others.some(({ id }) => id === item.id));

/** The `keys` of `target` whose values differ from those of `current`, or undefined if none does. */
function pickChanged<T, K extends keyof T>(current: T | undefined, target: T, keys: readonly K[]) {
  const changedKeys = keys.filter((key) => current && !dequal(current[key], target[key]));
  const fields = Object.fromEntries(changedKeys.map((key) => [key, target[key]])) as Partial<
    Pick<T, K>
  >;
  return changedKeys.length > 0 ? fields : undefined;
}

const forEachDivision =
  (diff: (current: Division, target: Division) => ReturnType<DiffStep>): DiffStep =>
  (current, target) =>
    target.divisions.flatMap((division) => {
      const existing = findDivision(current, division.id);
      return existing ? diff(existing, division) : [];
    });

const diffDetails: DiffStep = (current, target) => {
  const fields = pickChanged(current, target, ['name', 'timeZone']);
  return [fields && { type: 'editDetails', fields }];
};

const diffDiscipline: DiffStep = (current, { discipline }) => [
  discipline !== current.discipline && { type: 'setDiscipline', discipline },
];

/** A beach-only format is replaced before the discipline changes. */
const diffDisciplineEarly: DiffStep = (current, target) =>
  current.divisions.some(({ format }) => TEMPLATES[format].beachOnly)
    ? []
    : diffDiscipline(current, target);

const diffOpenedCourts: DiffStep = (current, target) =>
  target.courts.flatMap((court): ReturnType<DiffStep> => {
    const { id, name, address } = court;
    const existing = current.courts.find((other) => other.id === id);
    if (!existing) return [{ type: 'addCourt', court: { id, name, address } }];
    const fields = pickChanged(existing, court, ['name', 'address']);
    return [
      fields && { type: 'editCourt', courtId: id, fields },
      existing.isClosed && !court.isClosed && { type: 'reopenCourt', courtId: id },
    ];
  });

const diffClosedCourts: DiffStep = (current, target) =>
  current.courts.map(({ id: courtId, isClosed }) => {
    const court = target.courts.find(({ id }) => id === courtId);
    if (!court) return { type: 'removeCourt', courtId };
    return court.isClosed && !isClosed && { type: 'closeCourt', courtId };
  });

const diffCalendar: DiffStep = (current, { season, windows }) =>
  season
    ? [!dequal(current.season, season) && { type: 'setSeason', season }]
    : [
        (current.season !== null || !dequal(current.windows, windows)) && {
          type: 'setWindows',
          windows,
        },
      ];

const diffPlanning: DiffStep = (current, target) => {
  const fields = pickChanged(current.planning, target.planning, [
    'restMinutes',
    'groupsKeepCourts',
    'matchesPerDate',
    'hasDuty',
  ]);
  return [fields && { type: 'editPlanning', fields }];
};

/** A team leaves before any is added if it joins another division, or if another team takes its name. */
const diffDisplacedTeams: DiffStep = (current, target) =>
  current.divisions.flatMap(({ id, teams }) => {
    const targetTeams = findDivision(target, id)?.teams ?? [];
    return listMissing(teams, targetTeams)
      .filter((team) => findEntrant(target, team.id) ?? isNameTaken(team, targetTeams))
      .map((team) => ({ type: 'removeTeam', teamId: team.id }));
  });

const diffAddedTeams = forEachDivision((current, { id: divisionId, teams: targetTeams }) => {
  const teams = listMissing(targetTeams, current.teams).map(({ id, name, colour }) => ({
    id,
    name,
    colour,
  }));
  return [teams.length > 0 && { type: 'addTeams', divisionId, teams }];
});

const diffFormats = forEachDivision((current, target) => {
  const format = pickChanged(current, target, ['format']);
  const options = pickChanged(
    current.options,
    target.options,
    OPTION_KEYS.filter((key) => key in target.options),
  );
  return [
    (format ?? options) && {
      type: 'setFormat',
      divisionId: target.id,
      ...format,
      options: options ?? {},
    },
  ];
});

const diffRemovedTeams = forEachDivision((current, target) =>
  listMissing(current.teams, target.teams).map(({ id }) => ({ type: 'removeTeam', teamId: id })),
);

const diffDivisionSettings = forEachDivision((current, target) => {
  const [currentIds, teamIds] = [
    current.teams.map(({ id }) => id),
    target.teams.map(({ id }) => id),
  ];
  const fields = pickChanged(current, target, ['name', 'courtIds']);
  return [
    !dequal(currentIds, teamIds) && { type: 'setSeeding', divisionId: target.id, teamIds },
    fields && { type: 'editDivision', divisionId: target.id, fields },
  ];
});

const diffDivisions: DiffStep = (current, target) => [
  ...listMissing(target.divisions, current.divisions).map((division) => ({
    type: 'addDivision' as const,
    division,
  })),
  ...listMissing(current.divisions, target.divisions).map(({ id }) => ({
    type: 'removeDivision' as const,
    divisionId: id,
  })),
];

const diffTeamSettings: DiffStep = (current, target) =>
  listTeams(target).map((team) => {
    const fields = pickChanged(findEntrant(current, team.id)?.team, team, [
      'name',
      'colour',
      'unavailable',
      'home',
    ]);
    return fields && { type: 'editTeam', teamId: team.id, fields };
  });

const diffStageSettings: DiffStep = (current, target) =>
  listStages(target).map((stage) => {
    const fields = pickChanged(
      findStage(current, stage.id),
      stage,
      stageSettingsSchema.keyof().options,
    );
    return fields && { type: 'editStage', stageId: stage.id, fields };
  });

/** Ordered so that capacity grows before fixtures are added, and each draw on the way has enough teams. */
const DIFF_STEPS = [
  diffDetails,
  diffDisciplineEarly,
  diffOpenedCourts,
  diffCalendar,
  diffPlanning,
  diffDisplacedTeams,
  diffTeamSettings,
  diffAddedTeams,
  diffFormats,
  diffRemovedTeams,
  diffDivisionSettings,
  diffDivisions,
  diffDiscipline,
  diffTeamSettings,
  diffStageSettings,
  diffClosedCourts,
];

/**
 * The edits that turn the settings of `opened` into those of `draft`, which an editor made from
 * `toDraft(opened)`. They touch only what differs, so they keep what another device changed meanwhile.
 */
export function diffDraft(
  opened: Tournament,
  draft: Tournament,
): TournamentResult<TournamentEdit[]> {
  const edits: TournamentEdit[] = [];
  let current = toDraft(opened);
  for (const diffStep of DIFF_STEPS) {
    const stepEdits = diffStep(current, draft).flatMap((edit) => edit || []);
    const result = applyEdits(current, stepEdits, {
      at: opened.updatedAt,
      getSummary: NO_SUMMARIES,
    });
    if (!result.ok) return result;
    current = result.value;
    edits.push(...stepEdits);
  }
  return ok(edits);
}
