import { SECOND_MS } from '@escape-room/contract';
import { createTransport } from 'nodemailer';
import { UnknownRecipientError, type MailSender } from '../services/MailSender';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
/**
 * The enhanced status codes of a bad destination address. Any other 5xx reply can result from the
 * sender's credentials, quota or reputation, which the operator can repair before a retry.
 */
const UNKNOWN_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;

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
      await transport
        .sendMail(message)
        .catch((cause: Error & { command?: string; response?: string }) => {
          if (cause.command === 'RCPT TO' && UNKNOWN_RECIPIENT_PATTERN.test(cause.response ?? '')) {
            throw new UnknownRecipientError('SMTP server rejected the recipient', { cause });
          }
          throw cause;
        });
    },
  };
}
