import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { Agent } from 'node:http';
import { createHttpClient } from '@throughline/mobile/src/api/http';
import { createSubscriptionService } from '@throughline/mobile/src/api/subscriptionService';
import { selectTables } from '@throughline/mobile/src/store/selectors';
import { SyncEngine } from '@throughline/mobile/src/sync/SyncEngine';
import { startNetworkProxy } from '@throughline/server/test/networkProxy';
import axios, { AxiosError } from 'axios';
import { io } from 'socket.io-client';

// Every concurrent request of a session listens to its abort signal.
setMaxListeners(100);

/** Behaves like async-storage on Android: a write is atomic and fails past `maxTotalBytes`. */
function createMemoryStorage() {
  const storage = {
    entries: new Map<string, string>(),
    maxTotalBytes: 6 * 2 ** 20,
    countBytes: (entries = storage.entries) =>
      [...entries].reduce((total, entry) => total + Buffer.byteLength(entry.join('')), 0),
    getAllKeys: async () => [...storage.entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, storage.entries.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => storage.entries.delete(key)),
    async multiSet(newEntries) {
      const entries = new Map([...storage.entries, ...newEntries]);
      if (storage.countBytes(entries) > storage.maxTotalBytes) throw new Error('database or disk is full');
      storage.entries = entries;
    },
  };
  return storage;
}

/** Runs the app's real store, queue, cache and socket without a user interface, with injectable faults. */
export async function startHeadlessApp(serverUrl: string, initialTokens) {
  const network = await startNetworkProxy(Number(new URL(serverUrl).port));
  const storage = createMemoryStorage();
  const faults = {
    lostResponseCount: 0,
    duplicateRequestCount: 0,
    clockSkewMs: 0,
    eventDelaysMs: [],
    writeStatuses: [],
  };
  const device = { tokens: initialTokens, engine: null as SyncEngine, messages: [], requests: [] };

  const http = createHttpClient(network.url);
  const sendRequest = axios.getAdapter('http');
  Object.assign(http.defaults, { proxy: false, httpAgent: new Agent({ keepAlive: false }) });
  http.defaults.adapter = async (config) => {
    device.requests.push(`${config.method.toUpperCase()} ${config.url}`);
    if (config.method === 'get') return sendRequest(config);
    const status = faults.writeStatuses.shift();
    if (status)
      throw new AxiosError('injected status', undefined, config, null, {
        status,
        data: status === 500 ? { code: 'internal_error' } : '',
      });
    if (faults.duplicateRequestCount > 0 && faults.duplicateRequestCount--)
      sendRequest(config).catch(() => {});
    const response = await sendRequest(config);
    if (faults.lostResponseCount > 0 && faults.lostResponseCount--) throw new AxiosError('lost response');
    return response;
  };

  function createSocket(options) {
    const socket = io(network.url, { ...options, reconnectionDelay: 20, reconnectionDelayMax: 50 });
    const addListener = socket.onAny.bind(socket);
    socket.onAny = (listener) =>
      addListener((...args) => setTimeout(() => listener(...args), faults.eventDelaysMs.shift() ?? 0));
    return socket;
  }

  async function restartApp() {
    await device.engine?.getSession()?.closeSession();
    device.engine = new SyncEngine({
      http,
      storage,
      createSocket,
      createSubscriptionService,
      generateId: randomUUID,
      clock: { now: () => new Date(Date.now() + faults.clockSkewMs) },
      showMessage: (text) => device.messages.push(text),
      fileStore: { deletePersistedFiles: async () => {}, deleteCachedFiles: async () => {} },
      tokenStorage: {
        loadTokens: async () => device.tokens,
        saveTokens: async (tokens) => void (device.tokens = tokens),
        deleteTokens: async () => void (device.tokens = null),
      },
    });
    await device.engine.restoreSession();
  }

  await restartApp();
  await device.engine.getSession()?.synchronizeState();
  return Object.assign(device, {
    network,
    storage,
    faults,
    restartApp,
    getSession: () => device.engine.getSession(),
    getState: () => device.engine.store.getState(),
    getTables: () => selectTables(device.engine.store.getState()),
    /** Subscribes to a scope as a focused screen does, and waits for its load. */
    async openScope(entityName, filter = {}, pageSize = undefined) {
      const { queries } = device.engine.getSession();
      const closeScope = queries.subscribeToQuery({ entityName, filter, pageSize });
      await queries.reloadQueries((query) => query.entityName === entityName);
      return closeScope;
    },
    async close() {
      await device.engine.getSession()?.closeSession();
      network.close();
    },
  });
}
