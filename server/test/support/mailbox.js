import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Set `failing` to have it refuse mail. */
export async function startMailbox() {
  const mailbox = { messages: [], failing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const raw = await text(stream);
      if (mailbox.failing) return done(Object.assign(new Error('Try later'), { responseCode: 451 }));
      mailbox.messages.push({ to: session.envelope.rcptTo.map(({ address }) => address), raw });
      done();
    },
  });
  // A server that a test kills drops its connections.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    codeFor: (email) => mailbox.messages.findLast(({ to }) => to.includes(email))?.raw.match(/^Subject:.*?(\d{6})/m)[1],
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
