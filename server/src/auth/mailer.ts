import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

/** Returns undefined when `SMTP_URL` is unset. */
export function createSmtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Config): Mailer | undefined {
  return SMTP_URL ? createTransport(SMTP_URL, { from: MAIL_FROM }) : undefined;
}
