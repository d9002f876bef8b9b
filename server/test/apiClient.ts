import {
  type CreateInput,
  type Entity,
  type EntityName,
  getEntityDefinition,
} from '@throughline/domain/entities';
import { io } from 'socket.io-client';

/** Values for the required fields that most tests do not care about. */
const DEFAULT_INPUTS = {
  initiative: { name: 'Test initiative', start_date: '2020-01-01', end_date: '2099-12-31', status: 'active' },
  decision: { title: 'Test decision' },
  task: { title: 'Test task' },
  milestone: { title: 'Test milestone', due: '2099-06-30' },
  indicator: { name: 'Test indicator', kind: 'KPI', target: 100, higher_is_better: true },
  issue: { title: 'Test issue', severity: 'medium' },
  post: { body: 'Test post' },
  comment: { body: 'Test comment' },
  org_unit: { name: 'Test unit' },
};

/** Calls the HTTP API as a script would. */
export function createApiClient(baseUrl: string, accessToken?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const hasJsonBody = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Returns the response body, or throws for an error status. */
  async function fetchBody(method: string, path: string, body?: unknown) {
    const response = await sendRequest(method, path, body);
    if (response.status >= 400)
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  const getPath = (entityName: EntityName) => getEntityDefinition(entityName).path;

  return {
    accessToken,
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown, headers?) => sendRequest('POST', path, body, headers),
    patch: (path: string, body: unknown, headers?) => sendRequest('PATCH', path, body, headers),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    delete: (path: string) => sendRequest('DELETE', path),

    createRecord: <Name extends EntityName>(
      entityName: Name,
      values: Partial<CreateInput<Name>> = {},
    ): Promise<Entity<Name>> =>
      fetchBody('POST', getPath(entityName), { ...DEFAULT_INPUTS[entityName as string], ...values }),
    getRecord: <Name extends EntityName>(entityName: Name, id: string): Promise<Entity<Name>> =>
      fetchBody('GET', `${getPath(entityName)}/${id}`),
    updateRecord: <Name extends EntityName>(entityName: Name, id: string, changes): Promise<Entity<Name>> =>
      fetchBody('PATCH', `${getPath(entityName)}/${id}`, changes),
    deleteRecord: (entityName: EntityName, id: string) => fetchBody('DELETE', `${getPath(entityName)}/${id}`),
    listRecords: async <Name extends EntityName>(entityName: Name, filter = {}): Promise<Entity<Name>[]> =>
      (await fetchBody('GET', `${getPath(entityName)}?${new URLSearchParams({ limit: '1000', ...filter })}`))
        .items,

    /** Connects a socket and collects its events in `events`. */
    async connectSocket() {
      const socket = io(baseUrl, {
        transports: ['websocket'],
        auth: { token: accessToken },
        reconnection: false,
        forceNew: true,
      });
      const events = [];
      socket.onAny((name, payload) => events.push({ name, payload }));
      await new Promise<void>((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      return {
        socket,
        events,
        listPayloads: (name: string) =>
          events.filter((event) => event.name === name).map(({ payload }) => payload),
      };
    },
  };
}
