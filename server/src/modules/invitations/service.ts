import { randomUUID } from 'node:crypto';
import type { Tokens } from '@throughline/domain/accounts';
import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import { DomainError } from '@throughline/domain/errors';
import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { runAsOwner, runJobTransaction } from '../../database/transaction';
import { enqueueJob } from '../../jobs/job';
import { countRows, deleteRows, insertRows } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { Services } from '../../services';
import { deriveCode, hashCode } from '../auth/codes';
import { hashPassword } from '../auth/passwords';
import { verifyCredentials } from '../auth/service';
import { issueTokens } from '../auth/tokens';
import { sendInvitationJob } from './mail';

const INVITATION_LIFETIME_MS = 7 * MILLISECONDS_PER_DAY;

/** Creates a code and enqueues its e-mail. The caller stores `code_hash` and `expires_at` in the same transaction. */
export async function issueInvitationCode(
  { config, clock }: Pick<Services, 'config' | 'clock'>,
  db: Database,
): Promise<{ code: string; code_hash: string; expires_at: string }> {
  const nonce = randomUUID();
  await enqueueJob(db, sendInvitationJob, { nonce });
  const code = deriveCode(config, nonce);
  return {
    code,
    code_hash: hashCode(code),
    expires_at: new Date(clock.now().getTime() + INVITATION_LIFETIME_MS).toISOString(),
  };
}

export const invitationResource: Resource<'invitation'> = {
  lockMode: 'exclusive',
  async prepareWrite(context, { record }) {
    for (const entityName of ['member', 'invitation'] as const) {
      if ((await countRows(context, entityName, sql<boolean>`email = ${record.email}`)) > 0) {
        throw new DomainError('already_exists', `${entityName} with email ${record.email} exists`, {
          entity_type: entityName,
        });
      }
    }
    return omit(await issueInvitationCode(context.services, context.db), ['code']);
  },
};

function createInvalidCodeError(): DomainError {
  return new DomainError('invalid_token', 'code is unknown, expired or already used');
}

export async function acceptInvitation(
  services: Services,
  input: { code: string; display_name: string; password: string },
): Promise<Tokens> {
  const isValidCode = sql<boolean>`code_hash = ${hashCode(input.code)} and expires_at > ${services.clock.now().toISOString()}`;
  const {
    org_id: orgId,
    email,
    user_id: existingUserId,
  } = await services.ownerDb
    .selectFrom('invitations')
    .leftJoin('users', 'users.email', 'invitations.email')
    .select(['org_id', 'invitations.email', 'users.id as user_id'])
    .where(isValidCode)
    .executeTakeFirstOrThrow(createInvalidCodeError);
  const userId = existingUserId ? await verifyCredentials(services, email, input.password) : randomUUID();
  const passwordHash = existingUserId ? null : await hashPassword(input.password);

  return runJobTransaction(services, orgId, async (context) => {
    const { db } = context;
    const [invitation] = await deleteRows(context, 'invitation', isValidCode);
    if (!invitation) throw createInvalidCodeError();

    const tokens = await runAsOwner(context, async () => {
      if (passwordHash)
        await db.insertInto('users').values({ id: userId, email, password_hash: passwordHash }).execute();
      if ((await countRows(context, 'member', sql<boolean>`user_id = ${userId} and active`)) > 0) {
        throw new DomainError('already_exists', `the account ${email} has an active membership`, {
          entity_type: 'member',
        });
      }
      return issueTokens(services, db, userId);
    });
    const { role, org_unit_id: orgUnitId } = invitation;
    await insertRows(context, 'member', [
      { user_id: userId, email, display_name: input.display_name, role, org_unit_id: orgUnitId },
    ]);
    return tokens;
  });
}
