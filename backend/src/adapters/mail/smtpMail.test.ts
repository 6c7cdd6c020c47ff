import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpMail } from './smtpMail';

const letter = { to: 'maya@example.com', subject: 'Your code', text: '123456 is your code.' };

async function startMailServer(password) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (login, _session, done) =>
      login.password === 'p@ss'
        ? done(null, { user: login.username })
        : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map((to) => to.address), source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const url = `smtp://app:${encodeURIComponent(password)}@127.0.0.1:${smtp.server.address().port}`;
  return { received, mail: smtpMail({ url, from: 'Meanwhile <hello@example.com>' }) };
}

test('logs in and delivers to the one recipient', async () => {
  const { mail, received } = await startMailServer('p@ss');
  await mail.send(letter);

  expect(received).toMatchObject([{ to: [letter.to] }]);
  expect(received[0].source).toContain('From: Meanwhile <hello@example.com>');
  expect(received[0].source).toContain('Subject: Your code');
  expect(received[0].source).toContain(letter.text);
});

test('rejects with the reason when the server says no', async () => {
  const { mail, received } = await startMailServer('wrong');
  await expect(mail.send(letter)).rejects.toThrow('Wrong password');
  expect(received).toEqual([]);
});
