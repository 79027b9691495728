export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  attachments?: {filename: string; content: Buffer; contentType: string}[];
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}
