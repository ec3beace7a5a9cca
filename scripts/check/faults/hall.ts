import { setTimeout as sleep } from 'node:timers/promises';
import { passSchema } from '@/core/schemas/pass';
import { accepted } from '@/test/support/api';
import { done, openDevice, realApi, type Device } from '@/test/support/device';
import { publishTournament, startFixture } from '@/test/support/published';
import type { SignedIn } from '@/test/support/signIn';
import { organize } from '@/test/support/tournaments';
import { eventually, type Rig } from './rig';
import { browserScorer, deviceScorer, type Scorer } from './scorers';
import { connectSpectator, watch, type Spectator } from './spectators';
import { assertOnDevice, assertOnServer, matchIdIn } from './views';

const LONGEST_RALLY_MS = 1000;

/**
 * A published tournament with a match on each court, scored by pass. Scorers take turns between the
 * two addresses, and each match is watched through the other. The organizer's phone follows them all.
 */
export async function openHall(rig: Rig, courts: number, addresses: [string, string]) {
  const session = await rig.server.signIn();
  const { api } = session;
  const desk = organize('swiss', courts * 2, { courts, startDate: '2099-06-06' });
  const { tournament } = desk;
  const slug = await publishTournament(api, tournament);
  const addressOf = (number: number) => addresses[number % 2 ? 0 : 1];

  async function deviceAt(address: string, signedIn?: SignedIn) {
    const device = await openDevice({ api: realApi(address), session: signedIn });
    rig.afterwards(device.close);
    return device;
  }

  const spectators: Spectator[] = addresses.map((at) =>
    connectSpectator(rig, at, { slug }, tournament),
  );

  async function seat<S extends Scorer>(
    number: number,
    scorerOn: (rig: Rig, device: Device, id: string) => Promise<S>,
  ) {
    const fixture = desk.match(number);
    const { matchId, court } = fixture;
    await startFixture(api, tournament, fixture);
    const pass = await accepted(api('PUT', `/tournaments/${tournament.id}/passes/${court}`));
    const device = await deviceAt(addressOf(number));
    await done(device.passes.join(passSchema.parse(pass).secret));
    spectators.push(connectSpectator(rig, addressOf(number + 1), { slug, matchId }, tournament));
    return scorerOn(rig, device, matchId);
  }

  const inBrowser = await seat(1, browserScorer);
  const scorers: Scorer[] = [inBrowser];
  while (scorers.length < courts) scorers.push(await seat(scorers.length + 1, deviceScorer));
  spectators.push(await watch(rig, addressOf(2), slug, desk.match(1).matchId));
  const organizer = await deviceAt(addressOf(2), session);

  return {
    inBrowser,

    /** Every scorer goes on pressing for as long as the trouble lasts. */
    async playThrough(trouble: () => Promise<unknown>) {
      let isOver = false;
      async function play(scorer: Scorer) {
        do {
          await sleep(rig.below(LONGEST_RALLY_MS));
          await scorer.press();
        } while (!isOver);
      }
      const running = [trouble().finally(() => (isOver = true)), ...scorers.map(play)];
      // Trouble must end before a failure does, or it would go on into the next check.
      await Promise.allSettled(running);
      await Promise.all(running);
    },

    /** Waits until every view is what the scorers were shown. Nothing is prompted to sync. */
    async settle() {
      const shown = new Map(scorers.map((scorer) => [matchIdIn(scorer.shown), scorer.shown]));
      for (const log of shown.values()) await eventually(() => assertOnServer(api, log));
      for (const scorer of scorers) await eventually(scorer.assertSettled);
      for (const spectator of spectators) await eventually(() => spectator(shown));
      for (const log of shown.values()) {
        await eventually(() => assertOnDevice("the organizer's phone", organizer, log));
      }
    },
  };
}
