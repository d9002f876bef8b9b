import { randomUUID } from 'node:crypto';
import type { Mailer } from '@throughline/server/adapters/mailer';
import type { PushSender } from '@throughline/server/adapters/pushSender';

export const terminalMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\n[mail to ${to}] ${subject}\n${text}\n`);
  },
};

export const terminalPushSender: PushSender = {
  async sendMessages(messages) {
    for (const { to, title, body } of messages) console.log(`[push to ${to}] ${title}: ${body}`);
    return messages.map(() => ({ status: 'ok', id: randomUUID() }));
  },
  fetchReceipts: async () => ({}),
};
