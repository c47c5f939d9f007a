import { createTransport } from 'nodemailer';

/** Shorter than the app's 15 s request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpEmailSender(smtpUrl: string, fromAddress: string): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from: fromAddress });
    },
  };
}
