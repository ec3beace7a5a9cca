import { fixtureOfMatch } from '@/core/tournament/ids';
import {
  adoptMatch,
  copyAsOrdinary,
  keptIdOf,
  moveMatch,
  readWholeMatch,
} from '@/lib/storage/adopt';
import type { Library } from '@/lib/storage/library';

/**
 * Hands the device's own library the matches that a pass should no longer hold: those of a discarded
 * schedule, which no pass will ever cover, and unsent ones once the organizer has signed in here.
 */
export async function rehomePassMatches(pass: Library, home: Library) {
  for (const [tournamentId, tournament] of pass.tournament.entries) {
    const isOrganizer = home.tournament.entries.has(tournamentId);
    for (const [id, { unsent }] of [...pass.log.entries]) {
      if (isOrganizer) {
        if (unsent.size > 0) await moveMatch(pass, home, id);
      } else if (pass.match.entries.get(id)?.open && !fixtureOfMatch(tournament.record, id)) {
        await copyAsOrdinary(pass, home, id);
        await pass.drop({ entity: 'match', id });
      }
    }
  }
}

/** Takes back the copies made on leaving this tournament, with whatever was scored in them since. */
export async function reclaimKeptCopies(pass: Library, home: Library) {
  for (const [id, { record }] of [...pass.log.entries]) {
    const keptId = keptIdOf(id);
    const copy = await readWholeMatch(home, keptId);
    if (!copy) continue;
    const { tournamentId, fixtureId } = record;
    await adoptMatch(pass, { ...copy, record: { ...copy.record, id, tournamentId, fixtureId } });
    const isPublished = home.match.entries.get(keptId)?.publication.published;
    if (!isPublished) await home.delete({ entity: 'match', id: keptId });
  }
}
