import { accepted, apiAt } from '@/test/support/api';
import { greetedSocket } from '@/test/support/syncSocket';
import { pushEvents, putRecord } from '@/test/support/uploads';

export const ALLOWED = [200, 200, 200, 'stored'];
export const REFUSED = [403, 403, 403, 'forbidden'];

export const pullChanges = ({ api }, since = 0) =>
  accepted(api('GET', `/sync/changes?since=${since}`));

/** Reads, edits and scores a match over HTTP, then scores it on a socket. Returns each outcome. */
export async function attemptMatchCalls(server, secret, { record, table }) {
  const api = apiAt(server.url, secret);
  const socket = await greetedSocket(server.url, secret);
  const [first, second] = table.play('AA').log.slice(-2);
  const replies = [
    await api('GET', `/matches/${record.id}`),
    await putRecord(api, 'matches', { ...record, remarks: 'Windy' }, 1),
    await pushEvents(api, [first]),
  ];
  const answer = await socket.sendEvent(second);
  socket.close();
  return [...replies.map(({ status }) => status), answer.error?.code ?? answer.type];
}
