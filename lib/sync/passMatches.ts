import { findMatchFixture } from '@/core/tournament/record';
import { importMatch, keptIdOf, moveMatch, readWholeMatch } from '@/lib/storage/importing';
import type { OwnerRepository } from '@/lib/storage/repository';

const MAX_COPIES_PER_MATCH = 32;

async function copyAsUnscheduled(from: OwnerRepository, to: OwnerRepository, id: string) {
  const match = await readWholeMatch(from, id);
  if (!match) return;
  const record = { ...match.record, tournamentId: null, fixtureId: null, wasUnscheduled: true };
  await importMatch(to, { ...match, record });
}

/**
 * Hands the device's own repository the matches that a pass should no longer hold: those of a discarded
 * schedule, which no pass will ever cover, and unsent ones once the organizer has signed in here.
 */
export async function rehomePassMatches(pass: OwnerRepository, home: OwnerRepository) {
  for (const [tournamentId, tournament] of pass.tournament.entries) {
    const isOrganizer = home.tournament.entries.has(tournamentId);
    for (const [id, { unsent }] of [...pass.log.entries]) {
      if (isOrganizer) {
        if (unsent.size > 0) await moveMatch(pass, home, id);
      } else if (pass.match.entries.get(id)?.open && !findMatchFixture(tournament.record, id)) {
        await copyAsUnscheduled(pass, home, id);
        await pass.drop({ entity: 'match', id });
      }
    }
  }
}

/**
 * The ids that a copy of match `matchId` can have. An account cannot reuse the id of a deleted copy,
 * so each later copy applies `keptIdOf` once more.
 */
function listCopyIds(matchId: string) {
  const ids: string[] = [];
  while (ids.length < MAX_COPIES_PER_MATCH) ids.push(keptIdOf(ids.at(-1) ?? matchId));
  return ids;
}

/** Merges the copies that `home` got on leaving the tournament back into the matches of `pass`. */
export async function mergeKeptCopies(pass: OwnerRepository, home: OwnerRepository) {
  for (const [id, { record }] of [...pass.log.entries]) {
    const { tournamentId, fixtureId } = record;
    for (const copyId of listCopyIds(id)) {
      const copy = await readWholeMatch(home, copyId);
      if (!copy) continue;
      const match = { ...copy, record: { ...copy.record, id, tournamentId, fixtureId } };
      await importMatch(pass, match, { overwrite: true });
      const isPublished = home.match.entries.get(copyId)?.publication.published;
      if (!isPublished) await home.delete({ entity: 'match', id: copyId });
    }
  }
}
