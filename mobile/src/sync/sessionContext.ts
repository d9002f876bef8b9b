import type { UnknownAction } from '@reduxjs/toolkit';
import type { Tokens } from '@throughline/domain/accounts';
import type { Clock } from '@throughline/domain/dates';
import type { ServerEvent } from '@throughline/domain/events';
import type { AxiosInstance } from 'axios';
import type { ManagerOptions, Socket, SocketOptions } from 'socket.io-client';
import type { ApiClient } from '../api/ApiClient';
import type { SubscriptionService } from '../api/subscriptionService';
import type { RootState } from '../store';
import type { LocalFile } from './commands';
import type { KeyValueStorage } from './storage';

export interface TokenStorage {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

export interface FileStore {
  /** Copies a picked file to where it survives a restart and the system's cache cleaning. */
  persistFile(file: LocalFile): Promise<LocalFile>;
  /** Returns the URI from which a picked or persisted file can be read now. */
  resolveUri(file: LocalFile): string;
  /** Returns the value to append to a FormData. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  deleteFile(file: LocalFile): Promise<void>;
  deletePersistedFiles(): Promise<void>;
  /** Deletes every cached image and download. */
  deleteCachedFiles(): Promise<void>;
}

/** Everything that the synchronisation layer needs from the platform. */
export interface SyncDependencies {
  http: AxiosInstance;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileStore: FileStore;
  clock: Clock;
  createSocket(options: Partial<ManagerOptions & SocketOptions>): Socket;
  createSubscriptionService(api: ApiClient): SubscriptionService;
  generateId(): string;
  showMessage(text: string, tone: 'info' | 'error'): void;
}

/** What the parts of one Session share. After the session closes, `dispatch` and `showMessage` do nothing. */
export interface SessionContext extends SyncDependencies {
  api: ApiClient;
  signal: AbortSignal;
  getState(): RootState;
  dispatch(action: UnknownAction): void;
  /** The device clock corrected by the server's, in epoch milliseconds. */
  getServerTime(): number;
  receiveEvents(events: ServerEvent[], commandId?: string): void;
  /** Reloads the account, then connects the socket and resumes the queue. Resolves to false without a membership. */
  resumeConnection(): Promise<boolean>;
  /** Resumes the connection and reloads the open queries. */
  synchronizeState(): Promise<void>;
}
