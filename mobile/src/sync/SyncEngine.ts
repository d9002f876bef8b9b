import type { Tokens } from '@throughline/domain/accounts';
import { decodeAccessToken } from '../api/ApiClient';
import { sendHttpRequest } from '../api/http';
import { createStore } from '../store';
import { endSession } from '../store/actions';
import { updateSession } from '../store/sessionSlice';
import { Session } from './Session';
import type { SyncDependencies } from './sessionContext';
import {
  deleteEntries,
  listKeys,
  OWNER_PREFIX,
  readEntries,
  REVOCATION_PREFIX,
  USER_PREFIX,
  writeEntry,
} from './storage';

/** Owns the store and the current Session. It has no React or React Native dependency. */
export class SyncEngine {
  readonly store = createStore();
  private readonly dependencies: SyncDependencies;
  private session: Session | null = null;

  constructor(dependencies: SyncDependencies) {
    this.dependencies = dependencies;
  }

  getSession(): Session | null {
    return this.session;
  }

  /** Resumes the stored sign-in, if any, without waiting for the network. */
  async restoreSession(): Promise<void> {
    void this.sendRevocations();
    try {
      const tokens = await this.dependencies.tokenStorage.loadTokens();
      if (!tokens) return void this.store.dispatch(endSession());
      const session = await this.openSession(tokens);
      this.store.dispatch(updateSession({ status: 'signed_in' }));
      // With a cached account, each query is already loading for its first subscriber.
      void (this.store.getState().session.account?.member
        ? session.resumeConnection()
        : session.synchronizeState());
    } catch (error) {
      console.warn('cannot restore the session', error);
      await this.closeSession();
    }
  }

  /** Calls a route that needs no token. */
  async sendPublicRequest<Body>(url: string, data: object): Promise<Body> {
    return (await sendHttpRequest<Body>(this.dependencies.http, { method: 'POST', url, data })).data;
  }

  /** Exchanges `credentials` for tokens, then loads the membership. */
  async signIn(
    url: '/auth/signin' | '/auth/accept-invitation' | '/auth/reset-password',
    credentials: object,
  ): Promise<void> {
    const tokens = await this.sendPublicRequest<Tokens>(url, credentials);
    // A late revocation would clear the push token that the new session registers.
    await this.sendRevocations();
    if (this.session) await this.closeSession();
    await this.dependencies.tokenStorage.saveTokens(tokens);
    const session = await this.openSession(tokens);
    await session.synchronizeState();
    if (this.session === session) this.store.dispatch(updateSession({ status: 'signed_in' }));
  }

  /** Erases the tokens, cache, queue and images. The server is told as soon as it is reachable. */
  async signOut(): Promise<void> {
    const { storage, tokenStorage } = this.dependencies;
    const tokens = await tokenStorage.loadTokens();
    await this.session?.closeSession();
    await Promise.allSettled([tokenStorage.deleteTokens(), this.deleteUserData()]);
    await Promise.allSettled([
      tokens && writeEntry(storage, REVOCATION_PREFIX + decodeAccessToken(tokens).sid, true),
    ]);
    await this.closeSession();
    void this.sendRevocations();
  }

  setNetworkReachable(isReachable: boolean): void {
    if (this.session) this.session.setNetworkReachable(isReachable);
    else if (isReachable) void this.sendRevocations();
  }

  private async openSession(tokens: Tokens): Promise<Session> {
    const { storage, tokenStorage } = this.dependencies;
    const ownerKey = OWNER_PREFIX + decodeAccessToken(tokens).sub;
    if (!(await listKeys(storage, OWNER_PREFIX)).includes(ownerKey)) {
      await this.deleteUserData();
      // With full storage the app still runs; each write then reports that it cannot be stored.
      await Promise.allSettled([writeEntry(storage, ownerKey, true)]);
    }
    // The queue stays on the device, for the same user's next sign-in.
    const onRefreshRefused = (): void =>
      void Promise.allSettled([this.closeSession(), tokenStorage.deleteTokens()]);
    const session = new Session(this.dependencies, this.store, tokens, onRefreshRefused);
    this.session = session;
    await session.restoreState();
    return session;
  }

  private async closeSession(): Promise<void> {
    await this.session?.closeSession();
    this.session = null;
    this.store.dispatch(endSession());
  }

  private async deleteUserData(): Promise<void> {
    const { storage, fileStore } = this.dependencies;
    await deleteEntries(storage, USER_PREFIX);
    await Promise.allSettled([fileStore.deletePersistedFiles(), fileStore.deleteCachedFiles()]);
  }

  private async sendRevocations(): Promise<void> {
    const { storage } = this.dependencies;
    const entries = await readEntries(storage, REVOCATION_PREFIX).catch(() => []);
    await Promise.allSettled(
      entries.map(async ([sessionId]) => {
        await this.sendPublicRequest('/auth/signout', { session_id: sessionId });
        await storage.multiRemove([REVOCATION_PREFIX + sessionId]);
      }),
    );
  }
}
