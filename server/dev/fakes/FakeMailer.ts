import type { Logger } from 'pino';
import type { Mailer, MailMessage } from '../../src/auth/mailer.js';

/** Logs messages instead of sending them. */
export class FakeMailer implements Mailer {
  private readonly messages: MailMessage[] = [];

  constructor(private readonly logger: Logger) {}

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.logger.info(
      `E-mail to ${message.to}: ${message.subject}\n\n${message.text}\n`,
    );
  }

  findLastMessage(email: string): MailMessage | undefined {
    return this.messages.findLast(message => message.to === email);
  }
}
