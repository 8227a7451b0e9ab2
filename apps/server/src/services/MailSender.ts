export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface MailMessage extends MailContent {
  to: string;
  replyTo?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}
