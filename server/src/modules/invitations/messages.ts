import { INVITATION_LIFETIME_DAYS } from '@throughline/domain/invitations';
import { ROLE_LABELS } from '@throughline/domain/labels';
import type { Config } from '../../config';
import type { Job } from '../../jobs/job';
import type { Services } from '../../services';
import { deriveCode, formatCode } from '../auth/codes';
import { type Message, type MessageBlock, renderHtml, renderMail } from '../auth/messageLayout';
import { findInvitationByCode, type InvitationDetails } from './repository';

function listInstallBlocks(
  { APP_INSTALL_URL: installUrl }: Config,
  contactName?: string | null,
): MessageBlock[] {
  const text = 'Throughline is an app for iPhone and Android.';
  if (!installUrl) {
    const contact = contactName ? `${contactName} or your IT team` : 'your IT team';
    return [
      {
        kind: 'paragraph',
        text: `${text} If it is not on your phone yet, ask ${contact} for the install link.`,
      },
    ];
  }
  return [
    { kind: 'paragraph', text },
    { kind: 'link', text: 'Install Throughline', url: installUrl },
  ];
}

function createInvitationMessage(
  config: Config,
  invitation: InvitationDetails,
  code: string,
  button: { text: string; url: string },
): Message {
  const { organisation_name: organisationName, inviter_name: inviterName } = invitation;
  const expiryDate = new Date(invitation.expires_at).toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: invitation.time_zone,
  });
  return {
    title: `Join ${organisationName} on Throughline`,
    blocks: [
      {
        kind: 'paragraph',
        text: `${inviterName ? `${inviterName} has invited you` : 'You are invited'} to the workspace where ${organisationName} runs its strategic initiatives. Your role: ${ROLE_LABELS[invitation.role]}.`,
      },
      { kind: 'heading', text: '1. Get the app' },
      ...listInstallBlocks(config, inviterName),
      { kind: 'heading', text: '2. Accept the invitation' },
      {
        kind: 'paragraph',
        text: 'Use the link below on your phone, or tap “I have an invitation code” in the app and enter this code:',
      },
      { kind: 'code', text: code },
      { kind: 'button', ...button },
      {
        kind: 'note',
        text: `This invitation is for ${invitation.email}. It works once and expires on ${expiryDate}. If you did not expect it, you can ignore it.`,
      },
    ],
  };
}

/** Sends nothing for an invitation that was accepted, revoked or resent in the meantime. */
export const sendInvitationJob: Job<{ nonce: string }> = {
  name: 'send_invitation',
  async run(services, { nonce }) {
    const { config, mailer } = services;
    const code = deriveCode(config, nonce);
    const invitation = await findInvitationByCode(services, code);
    if (!invitation) return;
    // Mail clients strip custom schemes, so the e-mail links to the page, and the page to the app.
    const button = { text: 'Open your invitation', url: `${config.PUBLIC_URL}/invitation?code=${code}` };
    await mailer.sendMail(
      renderMail(invitation.email, createInvitationMessage(config, invitation, code, button)),
    );
  },
};

export async function renderInvitationPage(services: Services, codeInput: string): Promise<string> {
  const code = formatCode(codeInput);
  const invitation = await findInvitationByCode(services, code);
  if (invitation) {
    const button = { text: 'Open in Throughline', url: `throughline://invitation?code=${code}` };
    return renderHtml(createInvitationMessage(services.config, invitation, code, button));
  }
  return renderHtml({
    title: 'This invitation is no longer valid',
    blocks: [
      {
        kind: 'paragraph',
        text: `An invitation works once, for ${INVITATION_LIFETIME_DAYS} days. Look for a newer e-mail, or ask your administrator to send it again.`,
      },
      { kind: 'heading', text: 'Already joined? Sign in to the app' },
      ...listInstallBlocks(services.config),
    ],
  });
}
