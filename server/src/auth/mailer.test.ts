import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './mailer.js';

it('sends from MAIL_FROM with the credentials in SMTP_URL', async () => {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username}:${password}` }),
    async onData(stream, { user, envelope }, callback) {
      deliveries.push({
        user,
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        content: await text(stream),
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://splitwax:secret@127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'Splitwax <no-reply@splitwax.test>',
  });

  await mailer.sendMail({
    to: 'dj@splitwax.test',
    subject: 'Reset',
    text: 'Code 12345678',
  });

  expect(deliveries).toEqual([
    {
      user: 'splitwax:secret',
      from: 'no-reply@splitwax.test',
      to: 'dj@splitwax.test',
      content: expect.stringContaining('Code 12345678'),
    },
  ]);
});
