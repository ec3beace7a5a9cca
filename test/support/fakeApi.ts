import { receivedChangesSchema } from '@/lib/api/receivedChanges';
import { refuse } from './fakeAccount';

const CALLS = `put remove push changes download publish unpublish
  passes makePass revokePass passScope signOut deleteAccount`.split(/\s+/);

const asSent = (value) => value && JSON.parse(JSON.stringify(value));

/**
 * One device's `SyncApi` to a fake server. Its switches:
 * - `offline`: nothing arrives.
 * - `slow`: gives the milliseconds that a request, and then its reply, take.
 * - `refusing`: given a call's name and arguments, gives the problem to answer with, if any.
 * - `mishap`: gives 'lost', 'replyLost' or 'repeated' for a call, if anything.
 * - `socketsBlocked`: no socket opens.
 */
export function createFakeApi(server, switches = {}) {
  const travel = () => api.slow && new Promise((resolve) => setTimeout(resolve, api.slow()));

  async function carry(call, values, answer) {
    api.calls.push(call);
    const mishap = api.offline ? 'lost' : api.mishap?.(call);
    const sent = asSent(values);
    const deliver = async () => {
      await travel();
      const problem = mishap === 'lost' ? 'unreachable' : api.refusing?.(call, ...sent);
      return problem ? refuse(problem) : asSent(answer(...sent));
    };
    // The copy comes long after, when later requests may have overtaken it.
    if (mishap === 'repeated') setTimeout(() => deliver().catch(() => {}), 5000);
    const reply = await deliver().finally(travel);
    return mishap === 'replyLost' ? refuse('unreachable') : reply;
  }

  function connect(token, { onMessage }) {
    const say = (message) => server.listeners.has(onChange) && !api.offline && onMessage(message);
    const refusal = (code, eventId) => ({ type: 'refused', eventId, error: { code, message: '' } });
    const tell = async (type) => {
      await travel();
      say(server.knows(token) ? { type } : refusal('unauthorized', null));
    };
    const onChange = () => tell('changed');
    if (!api.socketsBlocked) server.listeners.add(onChange);
    void tell('ready');

    return {
      close: () => server.listeners.delete(onChange),
      send: (event) =>
        carry('socket', [{ matchId: event.matchId, events: [event] }], (request) =>
          server.answer(token, 'push', request),
        ).then(
          (reply) => say({ type: 'stored', reply }),
          ({ code }) => code !== 'unreachable' && say(refusal(code, event.id)),
        ),
    };
  }

  const api = {
    ...switches,
    /** The name of each call made, in order; 'socket' for an event sent that way. */
    calls: [],
    address: 'https://rallybook.example',
    provider: () => carry('provider', [], () => ({ label: 'Test login' })),
    openSession: (request) => carry('openSession', [request], server.openSession),
    as(token) {
      const send = (call, values) =>
        carry(call, values, (...sent) => server.answer(token, call, ...sent));
      const calls = CALLS.map((call) => [call, (...values) => send(call, values)]);
      return {
        ...Object.fromEntries(calls),
        changes: async (since) => receivedChangesSchema.parse(await send('changes', [since])),
        connect: (handlers) => connect(token, handlers),
      };
    },
  };
  return api;
}
