import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP listener on loopback. `received` holds each message, parsed, with its `recipients`.
 * It refuses the `unknown` addresses with 550.
 */
export async function listenForMail({ unknown = [] } = {}) {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(unknown.includes(address) ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    received,
    lastCode: () => /code=(\d{6})/.exec(received.at(-1).text)[1],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
