import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface LocalSmtpServer {
  url: string;
  getLastCode(address: string): string | undefined;
  close(): void;
}

/** Receives the sign-in emails of a production process. */
export async function startLocalSmtpServer(): Promise<LocalSmtpServer> {
  const codesByAddress = new Map<string, string | undefined>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      text(stream).then((email) => {
        const code = email.slice(email.indexOf('\r\n\r\n')).match(/\b\d{6}\b/)?.[0];
        for (const { address } of envelope.rcptTo) codesByAddress.set(address, code);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    getLastCode: (address) => codesByAddress.get(address),
    close: () => smtpServer.close(),
  };
}
