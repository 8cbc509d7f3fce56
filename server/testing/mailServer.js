import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A mail server on loopback. `mailFrom(action)` gives the message that `action` causes.
 * It refuses any address that starts with `refused`.
 */
export const startMailServer = async () => {
  const inbox = new EventEmitter();
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('refused') ? new Error('No such mailbox') : null),
    onData: async (stream, _, done) => {
      inbox.emit('mail', (await text(stream)).replaceAll('=\r\n', ''));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailFrom: async action =>
      (await Promise.all([once(inbox, 'mail'), action()]))[0][0],
    close: () => smtp.close(),
  };
};
