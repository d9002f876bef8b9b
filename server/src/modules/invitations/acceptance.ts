import { randomUUID } from 'node:crypto';
import type { Tokens } from '@throughline/domain/accounts';
import { sql } from 'kysely';
import { runAsOwner, runJobTransaction } from '../../database/transaction';
import { deleteRows, insertRows, updateRows } from '../../resources/repository';
import type { Services } from '../../services';
import { createCodeCondition, createInvalidCodeError } from '../auth/codes';
import { hashPassword } from '../auth/passwords';
import { findUser } from '../auth/repository';
import { startSession, verifyCredentials } from '../auth/service';
import { assertNoActiveMembership } from '../members/service';
import { findInvitationByCode } from './repository';

/** Creates the account unless it exists. A deactivated member of the organisation keeps their record and history. */
export async function acceptInvitation(
  services: Services,
  input: { code: string; display_name: string; password: string },
): Promise<Tokens> {
  const details = await findInvitationByCode(services, input.code);
  if (!details) throw createInvalidCodeError();
  const { email } = details;
  const hasAccount = Boolean(await findUser(services.ownerDb, 'email', email));
  const user = hasAccount
    ? await verifyCredentials(services, email, input.password)
    : { id: randomUUID(), email, password_hash: await hashPassword(input.password) };

  return runJobTransaction(services, details.org_id, async (context) => {
    const [invitation] = await deleteRows(context, 'invitation', createCodeCondition(services, input.code));
    if (!invitation) throw createInvalidCodeError();
    const tokens = await runAsOwner(context, async () => {
      if (!hasAccount) await context.db.insertInto('users').values(user).execute();
      return startSession(services, context.db, user);
    });
    await assertNoActiveMembership(context, user.id);

    const values = {
      display_name: input.display_name,
      role: invitation.role,
      org_unit_id: invitation.org_unit_id,
      active: true,
    };
    const [formerMember] = await updateRows(context, 'member', sql<boolean>`user_id = ${user.id}`, values);
    if (!formerMember) await insertRows(context, 'member', [{ ...values, user_id: user.id, email }]);
    return tokens;
  });
}
