import type { Fixture } from '@/core/schemas/tournament';
import type { StageName } from './types';

function knockoutName(best: number, lower: number): StageName {
  const teams = (lower - best) * 2;
  if (best > 1) {
    if (teams > 2) return { kind: 'places', from: best, to: best + teams - 1 };
    return best === 3 ? { kind: 'thirdPlace' } : { kind: 'forPlace', place: best };
  }
  if (teams > 8) return { kind: 'roundOf', teams };
  return { kind: teams === 8 ? 'quarterFinal' : teams === 4 ? 'semiFinal' : 'final' };
}

export function stageNameOf(fixture: Fixture, teamCount: number): StageName {
  const { stage, round, group = 0, places } = fixture;
  switch (stage) {
    case 'league':
    case 'swiss':
    case 'custom':
      return { kind: 'round', round };
    case 'group':
    case 'pool':
      return { kind: stage, group, round };
    case 'heat':
      return { kind: stage, group };
    case 'winners':
    case 'losers':
      return places?.[1] === 3 ? { kind: `${stage}Final` } : { kind: `${stage}Round`, round };
    case 'knockout': {
      const name = knockoutName(...(places ?? [1, 2]));
      return name.kind === 'places' ? { ...name, to: Math.min(name.to, teamCount) } : name;
    }
    default:
      return { kind: stage };
  }
}
