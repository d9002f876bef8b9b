import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the message was not accepted, so that the calling job is retried. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
