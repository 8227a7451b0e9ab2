export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

interface MailMessage extends MailContent {
  to: string;
  replyTo?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

/** The mail server replied that the recipient's address does not exist. */
export class UnknownRecipientError extends Error {}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}
