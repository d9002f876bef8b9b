import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const UNREGISTERED_RESULT = {
  status: 'error',
  message: 'not a registered push notification recipient',
  details: { error: 'DeviceNotRegistered' },
};

/**
 * A loopback stand-in for Expo's push API. A token that contains `unregistered-ticket` or `unregistered-receipt`
 * gets DeviceNotRegistered at that stage.
 */
export async function startExpoPushServer() {
  const state = {
    /** Every send request, with the status code of its response. */
    requests: [],
    /** Returns the error response to a send request, or undefined to accept it. */
    getFailure: (_messages): { statusCode: number; code: string; details?: object } | undefined => undefined,
  };

  function createResponse(url: string, body): [number, object] {
    if (url.endsWith('/push/getReceipts')) {
      const receipts = body.ids.map((id) => [
        id,
        id.includes('unregistered-receipt') ? UNREGISTERED_RESULT : { status: 'ok' },
      ]);
      return [200, { data: Object.fromEntries(receipts) }];
    }
    const { statusCode = 200, ...error } = state.getFailure(body) ?? {};
    state.requests.push({ statusCode, messages: body });
    if (statusCode !== 200) return [statusCode, { errors: [{ message: 'request failed', ...error }] }];
    const tickets = body.map(({ to }) =>
      to.includes('unregistered-ticket') ? UNREGISTERED_RESULT : { status: 'ok', id: `ticket-${to}` },
    );
    return [200, { data: tickets }];
  }

  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const [statusCode, body] = createResponse(
      request.url,
      await json(isCompressed ? request.pipe(createGunzip()) : request),
    );
    response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  });
}
