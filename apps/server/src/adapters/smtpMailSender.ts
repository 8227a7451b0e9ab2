import { SECOND_MS } from '@escape-room/contract';
import { createTransport } from 'nodemailer';
import type { MailSender } from '../services/MailSender';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export function createSmtpMailSender(smtpUrl: string, fromAddress: string): MailSender {
  const transport = createTransport(
    {
      url: smtpUrl,
      // Otherwise a server that does not offer STARTTLS receives the password in cleartext.
      requireTLS: new URL(smtpUrl).password !== '',
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: fromAddress },
  );
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
