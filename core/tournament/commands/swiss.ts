import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import type { Stage } from '@/core/schemas/stage';
import type { Tournament } from '@/core/schemas/tournament';
import { omitUndefined } from '../record';
import { listTeamIds, toTeamSource } from '../sources';
import { STAGE_MODULES } from '../stages';
import { getLastPairedRound, listRoundPairings, UNPAIRED } from '../stages/swiss';
import { checkNotBegun } from '../view/guards';
import { createIdFactory, replaceFixtures } from './draw';
import { withFirstStage } from './entries';
import { storeAndRepair } from './redraw';
import type { CommandContext, CommandHandler } from './types';

const findPairedDivision = ({ divisions }: Tournament, stageId: string) =>
  divisions.find(
    ({ stages: [{ id, kind }] }) => id === stageId && STAGE_MODULES[kind].pairing === 'byRound',
  );

const checkRoundsNotBegun = (stage: Stage, fromRound: number, { getView }: CommandContext) =>
  checkNotBegun(
    getView().fixtures.filter(({ stageId, round }) => stageId === stage.id && round >= fromRound),
  );

/** Changes nothing if the round already has these pairs, as when two devices both paired it. */
export const pairRound: CommandHandler<'pairRound'> = (
  tournament,
  { stageId, round, pairs, basis },
  context,
) => {
  const division = findPairedDivision(tournament, stageId);
  if (!division) return err({ code: 'gone' });
  const [stage] = division.stages;
  const current = stage.fixtures.filter((fixture) => fixture.round === round);
  if (
    dequal(
      current.map(({ sides }) => listTeamIds(sides)),
      pairs,
    )
  )
    return ok(tournament);

  const lastPairedRound = getLastPairedRound(stage);
  if (round === 1) return err({ code: 'firstRound' });
  if (round > lastPairedRound + 1) return err({ code: 'roundUnfinished' });
  const violation = checkRoundsNotBegun(stage, round, context);
  if (violation) return err(violation);
  if (current.length === 0 || round < lastPairedRound) return err({ code: 'drawChanged' });
  if (!pairs.flat().every((teamId) => division.teams.some(({ id }) => id === teamId)))
    return err({ code: 'teamGone' });

  const pairings = [
    ...stage.fixtures.filter((fixture) => fixture.round < round),
    ...listRoundPairings(
      round,
      pairs.map((teamIds) => teamIds.map(toTeamSource)),
    ),
    ...stage.fixtures.filter((fixture) => fixture.round > round),
  ];
  const paired = replaceFixtures(stage, createIdFactory(tournament), (builder) =>
    pairings.forEach(builder.addFixture),
  );
  return storeAndRepair(
    tournament,
    withFirstStage(division, { ...paired, pairingBasis: basis }),
    context,
  );
};

export const unpairRound: CommandHandler<'unpairRound'> = (
  tournament,
  { stageId, round },
  context,
) => {
  const division = findPairedDivision(tournament, stageId);
  if (!division) return err({ code: 'gone' });
  if (round === 1) return err({ code: 'firstRound' });
  const [stage] = division.stages;
  const violation = checkRoundsNotBegun(stage, round, context);
  if (violation) return err(violation);

  const fixtures = stage.fixtures.map((fixture) =>
    fixture.round < round
      ? fixture
      : omitUndefined({ ...fixture, sides: [UNPAIRED, UNPAIRED], acceptedTeamIds: undefined }),
  );
  return storeAndRepair(
    tournament,
    withFirstStage(division, omitUndefined({ ...stage, fixtures, pairingBasis: undefined })),
    context,
  );
};
