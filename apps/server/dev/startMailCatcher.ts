import { MailDev } from 'maildev';
import { CommandError } from '../src/runCommand';
import { DEFAULT_SMTP_URL, type DevelopmentEnvironment } from './environment';

const LOOPBACK_SMTP_URL_PATTERN = /^smtp:\/\/(?:localhost|127\.0\.0\.1):(\d+)\/?$/;

/** Listens at SMTP_URL until this process exits. Returns false if that names another server. */
export async function startMailCatcher({
  SMTP_URL,
  MAIL_CATCHER_PORT,
}: DevelopmentEnvironment): Promise<boolean> {
  const smtpPort = Number(LOOPBACK_SMTP_URL_PATTERN.exec(SMTP_URL)?.[1]);
  if (!smtpPort) return false;
  try {
    await new MailDev({
      ip: '127.0.0.1',
      smtp: smtpPort,
      webIp: '127.0.0.1',
      web: MAIL_CATCHER_PORT,
      silent: true,
    }).start();
    return true;
  } catch (cause) {
    const { code, port, message } = cause as NodeJS.ErrnoException & { port?: number };
    if (code === 'EADDRINUSE' && port === smtpPort && SMTP_URL !== DEFAULT_SMTP_URL) return false;
    throw new CommandError(
      `Cannot start the mail catcher on SMTP_URL ${SMTP_URL} and MAIL_CATCHER_PORT ${MAIL_CATCHER_PORT}: ${message}`,
      { cause },
    );
  }
}
