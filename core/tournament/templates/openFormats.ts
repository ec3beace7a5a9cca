import { createRange, getAdvanceRange, getKnockoutChoices } from './choices';
import { addKnockouts } from './knockouts';
import type { FormatTemplate } from './types';

/** Beyond this many rounds, a pairing without repeats may not exist. */
const countSafeRounds = (teamCount: number) => 2 * Math.floor(Math.ceil(teamCount / 2) / 2) + 1;

export const swiss: FormatTemplate = {
  minTeams: 3,
  getChoices: (teamCount, options) => ({
    swissRounds: createRange(
      1,
      countSafeRounds(teamCount),
      Math.max(3, Math.ceil(Math.log2(teamCount))),
    ),
    swissKnockout: true,
    ...(options.swissKnockout && {
      advancePerGroup: getAdvanceRange(teamCount, 1),
      ...getKnockoutChoices(
        { teamCount, groupCount: 1, advancing: options.advancePerGroup },
        options,
      ),
    }),
  }),
  addStages(seeds, context) {
    const { swissRounds, swissKnockout, advancePerGroup } = context.options;
    const rounds = context.addStage({
      kind: 'swiss',
      entries: [seeds],
      options: { roundCount: swissRounds },
    });
    if (swissKnockout) addKnockouts(rounds, advancePerGroup, context);
  },
};

/** Starts with no fixtures: the command `saveCustomFixture` adds them. */
export const custom: FormatTemplate = {
  minTeams: 2,
  addStages: (seeds, { addStage }) => addStage({ kind: 'custom', entries: [seeds] }),
};
