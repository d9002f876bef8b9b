import type { Tokens } from '@throughline/domain/accounts';
import { enqueueJob, type Job } from '../../jobs/job';
import type { Services } from '../../services';
import { createCode, createCodeCondition, createInvalidCodeError, deriveCode } from './codes';
import { type Message, renderMail } from './messageLayout';
import { hashPassword } from './passwords';
import { findUserByResetCode, lockUnchangedUser, replacePassword } from './repository';
import { clearAttempts, recordAttempt } from './throttle';
import { disconnectSockets, issueTokens } from './tokens';

const RESET_CODE_LIFETIME_MS = 60 * 60_000;

function createResetMessage(code: string): Message {
  return {
    title: 'Reset your Throughline password',
    blocks: [
      { kind: 'paragraph', text: 'Enter this code in the app, together with your new password.' },
      { kind: 'code', text: code },
      { kind: 'heading', text: 'Closed the app in the meantime?' },
      { kind: 'paragraph', text: 'Tap “Forgot your password?”, then “I already have a code”.' },
      {
        kind: 'note',
        text: 'The code works once, within an hour of your request. If you did not ask for it, ignore this e-mail: your password stays the same.',
      },
    ],
  };
}

/** Sends nothing for an address without an account, or for a code that is no longer valid. */
export const sendPasswordResetJob: Job<{ nonce: string }> = {
  name: 'send_password_reset',
  async run(services, { nonce }) {
    const code = deriveCode(services.config, nonce);
    const user = await findUserByResetCode(services.ownerDb, createCodeCondition(services, code));
    if (user) await services.mailer.sendMail(renderMail(user.email, createResetMessage(code)));
  },
};

/**
 * Only the job looks up the account, so the statements and duration of the request do not depend on it.
 * Earlier codes stay valid, so a third party that exhausts the limit cannot prevent a reset.
 */
export async function requestPasswordReset(services: Services, email: string): Promise<void> {
  if ((await recordAttempt(services, 'password_reset', email)) > 0) return;
  const { columns, jobPayload } = createCode(services, RESET_CODE_LIFETIME_MS);
  await services.ownerDb.transaction().execute(async (db) => {
    await db
      .insertInto('password_resets')
      .values({ email, ...columns })
      .execute();
    await enqueueJob(db, sendPasswordResetJob, jobPayload);
  });
}

export async function resetPassword(
  services: Services,
  input: { code: string; password: string },
): Promise<Tokens> {
  const user = await findUserByResetCode(services.ownerDb, createCodeCondition(services, input.code));
  if (!user) throw createInvalidCodeError();
  const passwordHash = await hashPassword(input.password);
  const tokens = await services.ownerDb.transaction().execute(async (db) => {
    // Hashes are salted, so a concurrent use of the code has always changed password_hash.
    if (!(await lockUnchangedUser(db, user))) throw createInvalidCodeError();
    await replacePassword(db, user, passwordHash, null);
    await clearAttempts(db, 'password_check', user.email);
    return issueTokens(services, db, user.id);
  });
  await disconnectSockets(services, user.id);
  return tokens;
}
