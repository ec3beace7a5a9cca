import { expect } from 'vitest';
import { accepted, apiAt } from '@/test/support/api';
import { publish, Scorer } from '@/test/support/published';
import { addNote, closeMatch, reopenMatch, sign } from '@/test/support/scoreSheets';
import { putRecord } from '@/test/support/uploads';
import { test } from '../fixtures';
import { connectSpectator, soon } from './spectator';

const SECRET_FIELDS = {
  referee: 'Secret Referee',
  remarks: 'Secret remarks',
  details: {
    'scorer.name': 'Secret Scorer',
    'A.coach.name': 'Secret Coach',
    'A.1.licence': 'Secret-1',
  },
};

function playWithSecrets(started) {
  const signed = sign(started, 'preMatch', 'A.captain', SECRET_FIELDS);
  const remarked = addNote(signed, { kind: 'remark', text: 'Secret remark' });
  const reserved = addNote(remarked, { kind: 'protest', team: 'B' });
  const payload = { protestId: reserved.log.at(-1).id, text: 'Secret protest' };
  const finished = reserved.winSets('AA').press({ type: 'protestText', payload });
  return reopenMatch(closeMatch(finished, SECRET_FIELDS), 'Secret reason');
}

test('no page or feed holds a detail, a signature, a remark or a protest', async ({
  server,
  club,
}) => {
  const { api, tournament } = club;
  const { record, table } = club.onCourt1;
  const scorer = new Scorer(api, table);
  await accepted(putRecord(api, 'matches', { ...record, ...SECRET_FIELDS }, 1));
  const matchSlug = await publish(api, scorer.path, true);
  const slug = await publish(api, `/tournaments/${tournament.id}`, true);
  const feeds = [matchSlug, `${slug}/match/${record.id}`, `${slug}/court/1`, slug];
  const spectators = await Promise.all(feeds.map((feed) => connectSpectator(server.url, feed)));

  await scorer.send(playWithSecrets);
  await soon(() => spectators.slice(0, 2).map(({ state }) => state.ending)).toEqual([
    'played',
    'played',
  ]);

  const paths = [
    ...['', '/tv', '/overlay'].map((suffix) => `/m/${matchSlug}${suffix}`),
    ...['', '/tv', '/calendar.ics', '/court/1/tv', `/match/${record.id}`].map(
      (suffix) => `/t/${slug}${suffix}`,
    ),
    ...feeds.map((feed) => `/live/${feed}`),
  ];
  const replies = await Promise.all(paths.map((path) => apiAt(server.url)('GET', path)));
  expect(replies.map(({ status }) => status)).toEqual(paths.map(() => 200));
  const published = JSON.stringify([replies, spectators.map(({ messages }) => messages)]);
  expect(published).not.toMatch(/secret|signature|strokes|protest|remark|licence/i);
});
