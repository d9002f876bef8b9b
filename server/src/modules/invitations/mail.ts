import { escape } from 'es-toolkit';
import type { Job } from '../../jobs/job';
import { deriveCode, hashCode } from '../auth/codes';

/** Sends nothing for an invitation that was accepted, revoked or resent in the meantime. */
export const sendInvitationJob: Job<{ nonce: string }> = {
  name: 'send_invitation',
  async run({ config, ownerDb, mailer }, { nonce }) {
    const code = deriveCode(config, nonce);
    const invitation = await ownerDb
      .selectFrom('invitations')
      .innerJoin('organisations', 'organisations.id', 'invitations.org_id')
      .select(['email', 'name'])
      .where('code_hash', '=', hashCode(code))
      .executeTakeFirst();
    if (!invitation) return;
    const text = `Join ${invitation.name} on Throughline with this invitation code: ${code}\n${config.PUBLIC_URL}/invitation?code=${code}`;
    await mailer.sendMail({
      to: invitation.email,
      subject: `Join ${invitation.name} on Throughline`,
      text,
      html: `<p>${escape(text)}</p>`,
    });
  },
};
