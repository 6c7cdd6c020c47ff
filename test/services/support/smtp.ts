import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { Inbox } from '../../support/inbox';
import { loopback } from './service';

export async function startSmtp() {
  const inbox = new Inbox();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      const body = source.slice(source.indexOf('\r\n\r\n'));
      inbox.items.push({ by: 'mail', to: envelope.rcptTo[0].address, text: body });
      done();
    },
  });
  await once(smtp.listen(0, loopback), 'listening');
  return {
    inbox,
    url: `smtp://${loopback}:${smtp.server.address().port}`,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
