import { randomBytes, randomUUID } from 'node:crypto';
import type { SessionReference, Tokens } from '@throughline/domain/accounts';
import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import { DomainError } from '@throughline/domain/errors';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { RefreshTokens } from '../../database/tables';
import type { AccessTokenClaims } from '../../http/authentication';
import { EventBuffer } from '../../realtime/EventBuffer';
import type { Services } from '../../services';
import { hashSecret } from './codes';
import { clearPushToken } from './repository';

const REFRESH_TOKEN_LIFETIME_MS = 60 * MILLISECONDS_PER_DAY;

type StoredToken = Selectable<RefreshTokens>;

/** Starts a chain of refresh tokens, or extends the chain of `parent`. */
export async function issueTokens(
  services: Services,
  db: Database,
  userId: string,
  parent?: { chain_id: string; token_hash: string },
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  const chainId = parent?.chain_id ?? randomUUID();
  await db
    .insertInto('refresh_tokens')
    .values({
      token_hash: hashSecret(refreshToken),
      user_id: userId,
      chain_id: chainId,
      parent_hash: parent?.token_hash,
      expires_at: new Date(services.clock.now().getTime() + REFRESH_TOKEN_LIFETIME_MS).toISOString(),
    })
    .execute();
  return {
    access_token: services.signAccessToken({ sub: userId, sid: chainId }),
    refresh_token: refreshToken,
  };
}

/** Locks the token's account, which serialises rotation with revocation, then loads the token. */
async function lockRefreshToken(db: Database, session: SessionReference): Promise<StoredToken | undefined> {
  const [column, value] =
    'refresh_token' in session
      ? (['token_hash', hashSecret(session.refresh_token)] as const)
      : (['chain_id', session.session_id] as const);
  const tokenQuery = db.selectFrom('refresh_tokens').where(column, '=', value).limit(1);
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', tokenQuery.select('user_id'))
    .forNoKeyUpdate()
    .execute();
  return tokenQuery.selectAll().executeTakeFirst();
}

async function revokeChain(db: Database, token: StoredToken): Promise<void> {
  await db
    .deleteFrom('refresh_tokens')
    .where('user_id', '=', token.user_id)
    .where('chain_id', '=', token.chain_id)
    .execute();
  await clearPushToken(db, token.user_id);
}

/** A token stays valid until a successor has been used. Reuse after that revokes its chain. */
export async function rotateRefreshToken(services: Services, refreshToken: string): Promise<Tokens> {
  const tokens = await services.ownerDb.transaction().execute(async (db) => {
    const token = await lockRefreshToken(db, { refresh_token: refreshToken });
    if (!token || token.expires_at <= services.clock.now().toISOString()) return undefined;
    if (token.is_superseded) return revokeChain(db, token);
    await db
      .updateTable('refresh_tokens')
      .set({ is_superseded: true })
      .where('user_id', '=', token.user_id)
      .where('chain_id', '=', token.chain_id)
      .where('is_superseded', '=', false)
      .where('token_hash', '<>', token.token_hash)
      .where('parent_hash', 'is distinct from', token.token_hash)
      .execute();
    return issueTokens(services, db, token.user_id, token);
  });
  if (!tokens) throw new DomainError('invalid_token', 'refresh_token is unknown, expired or revoked');
  return tokens;
}

/** Revokes the refresh tokens of one sign-in, and clears the account's push token. */
export async function revokeSession({ ownerDb }: Services, session: SessionReference): Promise<void> {
  await ownerDb.transaction().execute(async (db) => {
    const token = await lockRefreshToken(db, session);
    if (token) await revokeChain(db, token);
  });
}

/** Refuses an unexpired access token whose refresh token chain has been revoked. */
export async function assertActiveSession(db: Database, { sid }: AccessTokenClaims): Promise<void> {
  await db
    .selectFrom('refresh_tokens')
    .select('chain_id')
    .where('chain_id', '=', sid)
    .limit(1)
    .executeTakeFirstOrThrow(() => new DomainError('invalid_token', `session ${sid} has been revoked`));
}

/** Each disconnected app requests `GET /me`, and then either reconnects or signs out. */
export async function disconnectSockets(services: Services, userId: string): Promise<void> {
  const member = await services.ownerDb
    .selectFrom('members')
    .select(['id', 'org_id'])
    .where('user_id', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!member) return;
  const events = new EventBuffer(member.org_id);
  events.disconnectedMemberIds.add(member.id);
  services.publishEvents(events);
}
