import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@/core/schemas/protocol';

export const PROTOCOL_HEADERS = { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };

export type Api = ReturnType<typeof apiAt>;

/** Plain calls to a server: `await api('PUT', path, body)`. A refusal is a reply like any other. */
export const apiAt =
  (serverUrl: string, token?: string, protocolHeaders: object = PROTOCOL_HEADERS) =>
  async (method: string, path: string, body?: unknown) => {
    const response = await fetch(serverUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...protocolHeaders,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const text = await response.text();
    return {
      status,
      headers,
      body: text && headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  };

/** The body of a reply that has to be a success. */
export async function accepted(call: ReturnType<Api>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}
