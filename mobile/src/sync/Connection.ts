import type { ServerEvent } from '@throughline/domain/events';
import type { Socket } from 'socket.io-client';
import { POLL_INTERVAL_MS } from '../config';
import { createDelayedCall } from './delayedCall';
import type { SessionContext } from './sessionContext';

/** The events of one write arrive within this window and are applied as one state change. */
const EVENT_BATCH_MS = 25;
const RECONNECT_DELAY_MS = 1000;

/** Keeps the socket connected while enabled, and polls while it is down or the last request failed. */
export class Connection {
  private readonly socket: Socket;
  private isEnabled = false;

  constructor(context: SessionContext) {
    const { api, signal } = context;
    const synchronizeIfEnabled = (): void => {
      if (this.isEnabled) void context.synchronizeState();
    };
    this.socket = context.createSocket({
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      auth: (provideAuth) =>
        void api.getAccessToken().then(
          (token) => provideAuth({ token }),
          () => provideAuth({}),
        ),
    });

    const bufferedEvents: ServerEvent[] = [];
    const scheduleFlush = createDelayedCall(EVENT_BATCH_MS, signal, () =>
      context.receiveEvents(bufferedEvents.splice(0)),
    );
    this.socket.onAny((name, payload) => {
      bufferedEvents.push({ name, payload });
      scheduleFlush();
    });
    // Events may have been missed before a connect.
    this.socket.on('connect', synchronizeIfEnabled);
    // The account tells whether the network, the token or the membership ended.
    this.socket.on(
      'disconnect',
      createDelayedCall(RECONNECT_DELAY_MS, signal, () => this.isEnabled && context.resumeConnection()),
    );

    const pollTimer = setInterval(() => {
      if (!this.socket.connected || !context.getState().session.isOnline) synchronizeIfEnabled();
    }, POLL_INTERVAL_MS);
    signal.addEventListener('abort', () => {
      clearInterval(pollTimer);
      this.setEnabled(false);
    });
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (!isEnabled) this.socket.disconnect();
  }

  /** Does nothing while the socket is connected or is reconnecting by itself. */
  connectSocket(): void {
    if (this.isEnabled && !this.socket.active) this.socket.connect();
  }

  /** A socket on a lost network looks connected until its heartbeat times out. */
  resetSocket(): void {
    this.socket.disconnect();
    this.connectSocket();
  }
}
