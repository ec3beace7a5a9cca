import { padDraw } from '../stages/seeding';
import { getPlacementChoices } from './choices';
import type { FormatTemplate } from './types';

/** With fewer teams, nobody or almost nobody would be out before the semi-finals. */
const MIN_TEAMS_FOR_SEMI_FINALS = 6;

export const singleElim: FormatTemplate = {
  minTeams: 2,
  getChoices: getPlacementChoices,
  addStages(seeds, { options: { thirdPlace, allPlaces }, addStage }) {
    addStage({ kind: 'knockout', entries: [padDraw(seeds)], options: { thirdPlace, allPlaces } });
  },
};

export const doubleElim: FormatTemplate = {
  minTeams: 3,
  getChoices: (teamCount, { semiFinals }) => ({
    semiFinals: teamCount >= MIN_TEAMS_FOR_SEMI_FINALS,
    thirdPlace: semiFinals,
    secondFinal: !semiFinals,
  }),
  addStages(seeds, { options: { semiFinals, thirdPlace, secondFinal }, addStage }) {
    const entries = [padDraw(seeds, semiFinals)];
    addStage({
      kind: 'doubleElimination',
      entries,
      options: { semiFinals, thirdPlace, secondFinal },
    });
  },
};
