import { createAdapter } from '@socket.io/postgres-adapter';
import { once } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import { createPool } from '../database/connection';

interface Relay {
  adapter: ReturnType<typeof createAdapter>;
  /** Resolves when the process first receives the events of other processes. */
  listening: Promise<void>;
  close(): Promise<void>;
}

/** Relays events between processes. `onReconnect` runs when it listens again after a lost connection. */
export function createRelay(databaseUrl: string, log: FastifyBaseLogger, onReconnect: () => void): Relay {
  const logError = (error: Error): void => log.warn({ err: error }, 'event relay error');
  // One connection listens and one publishes, which keeps the events of a process in order.
  const pool = createPool(databaseUrl, { maxSize: 2, onError: logError });
  let onListening = onReconnect;
  const listening = new Promise<void>((resolve) => {
    onListening = resolve;
  });
  let listener: PoolClient | undefined;

  async function connectListener(): Promise<PoolClient> {
    const client = await pool.connect();
    // The adapter releases its client only on close, so a failed client would hold its pool slot.
    client.release = once(client.release.bind(client, true));
    client.once('error', () => client.release());
    // The adapter's LISTEN statement is the client's only query.
    client.once('drain', () => {
      onListening();
      onListening = onReconnect;
    });
    listener = client;
    return client;
  }

  const adapterPool = { query: pool.query.bind(pool), connect: connectListener } as Pool;
  return {
    adapter: createAdapter(adapterPool, { errorHandler: logError }),
    listening,
    async close() {
      listener?.removeAllListeners('end').release();
      await pool.end();
    },
  };
}
