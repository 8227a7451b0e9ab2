import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailSender } from '../../src/adapters/smtpMailSender';
import { startSmtpServer } from '../support/smtpServer';

it('refuses a server without TLS if SMTP_URL has a password', async () => {
  const smtpServer = await startSmtpServer();
  onTestFinished(() => smtpServer.close());
  const smtpUrl = smtpServer.url.replace('//', '//user:password@');
  const message = { to: 'ana@example.com', subject: 'Subject', text: 'Text', html: 'Text' };

  await expect(
    createSmtpMailSender(smtpUrl, 'no-reply@example.com').sendMail(message),
  ).rejects.toMatchObject({ code: 'ETLS' });
  expect(smtpServer.mails).toEqual([]);
});
