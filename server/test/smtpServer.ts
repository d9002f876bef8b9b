import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/adapters/mailer';

const CODE_PATTERN = /\b[0-9A-Z]{5}(-[0-9A-Z]{5}){3}\b/;
const MAIL_TIMEOUT_MS = 30_000;

/** Starts an SMTP server on a loopback port. It collects the parsed messages in `mails`. */
export async function startSmtpServer() {
  const mails: MailMessage[] = [];
  const state = { isAvailable: true, refusedConnectionCount: 0 };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      if (state.isAvailable) return callback();
      state.refusedConnectionCount++;
      callback(Object.assign(new Error('service not available'), { responseCode: 421 }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, html }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join();
        mails.push({ to, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  });
}

/** Waits for a message to `email`, removes it from `mails`, and returns it with the code that it contains. */
export async function takeMail(mails: MailMessage[], email: string) {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const index = mails.findIndex(({ to }) => to === email);
    if (index >= 0) {
      const [mail] = mails.splice(index, 1);
      return { ...mail, code: CODE_PATTERN.exec(mail.text)[0] };
    }
    await delay(20);
  }
  throw new Error(`no e-mail to ${email} arrived within ${MAIL_TIMEOUT_MS} ms`);
}
