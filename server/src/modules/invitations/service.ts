import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import type { Invitation } from '@throughline/domain/entities';
import { createNotFoundError, DomainError } from '@throughline/domain/errors';
import {
  type BulkInvitation,
  type BulkInvitationResult,
  INVITATION_LIFETIME_DAYS,
} from '@throughline/domain/invitations';
import { assertRole } from '@throughline/domain/permissions';
import { difference, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { enqueueJob, enqueueJobs } from '../../jobs/job';
import { assertReferencesExist } from '../../resources/references';
import { deleteRows, findRecords, insertRows, updateRows } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { MemberContext, Services } from '../../services';
import { createCode, type IssuedCode } from '../auth/codes';
import { sendInvitationJob } from './messages';

const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * MILLISECONDS_PER_DAY;

/** Creates a code and enqueues its e-mail. The caller stores its `columns` in the same transaction. */
export async function issueInvitationCode(
  services: Pick<Services, 'config' | 'clock'>,
  db: Database,
): Promise<IssuedCode> {
  const issuedCode = createCode(services, INVITATION_LIFETIME_MS);
  await enqueueJob(db, sendInvitationJob, issuedCode.jobPayload);
  return issuedCode;
}

async function listActiveMemberEmails(context: MemberContext, emails: string[]): Promise<string[]> {
  const members = await findRecords(context, 'member', sql<boolean>`active and email = any(${emails})`);
  return members.map(({ email }) => email);
}

/** A new invitation replaces a pending or expired one for the same address. */
async function deleteInvitations(context: MemberContext, emails: string[]): Promise<void> {
  await deleteRows(context, 'invitation', sql<boolean>`email = any(${emails})`);
}

export const invitationResource: Resource<'invitation'> = {
  lockMode: 'exclusive',
  async prepareWrite(context, { record: { email } }) {
    if ((await listActiveMemberEmails(context, [email])).length > 0) {
      throw new DomainError('already_exists', `an active member with email ${email} exists`, {
        entity_type: 'member',
      });
    }
    await deleteInvitations(context, [email]);
    return (await issueInvitationCode(context.services, context.db)).columns;
  },
};

export async function createInvitations(
  context: MemberContext,
  { emails, ...values }: BulkInvitation,
): Promise<BulkInvitationResult> {
  assertRole(context.actor, 'admin');
  await assertReferencesExist(context, 'invitation', values);
  const skippedEmails = await listActiveMemberEmails(context, emails);
  const invitedEmails = difference(uniq(emails), skippedEmails);
  const invitations = invitedEmails.map((email) => ({
    email,
    ...createCode(context.services, INVITATION_LIFETIME_MS),
  }));
  await deleteInvitations(context, invitedEmails);
  await insertRows(
    context,
    'invitation',
    invitations.map(({ email, columns }) => ({ ...values, ...columns, email, invited_by: context.actor.id })),
  );
  const jobPayloads = invitations.map(({ jobPayload }) => jobPayload);
  await enqueueJobs(context.db, sendInvitationJob, jobPayloads);
  return { invited_emails: invitedEmails, skipped_emails: skippedEmails };
}

/** Replaces the code and restarts the lifetime. */
export async function resendInvitation(context: MemberContext, id: string): Promise<Invitation> {
  assertRole(context.actor, 'admin');
  const { columns } = await issueInvitationCode(context.services, context.db);
  const [invitation] = await updateRows(
    context,
    'invitation',
    { id },
    { ...columns, invited_by: context.actor.id },
  );
  if (!invitation) throw createNotFoundError('invitation', id);
  return invitation;
}
