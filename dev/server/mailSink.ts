import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { MAIL_CODE_LENGTH } from '../../contracts/apiLimits';

export interface CaughtMail {
  to: string;
  code: string | undefined;
  source: string;
}

export interface MailSink {
  /** The settings that make a server send its mail here. */
  environment: { SMTP_URL: string; KYMO_MAIL_FROM: string };
  close: () => Promise<void>;
}

const CODE_LINE = new RegExp(`^\\d{${MAIL_CODE_LENGTH}}$`, 'm');

function codeIn(source: string): string | undefined {
  const body = source.slice(source.indexOf('\r\n\r\n'));
  const isBase64 = /^Content-Transfer-Encoding: base64/m.test(source);
  return CODE_LINE.exec(isBase64 ? Buffer.from(body, 'base64').toString() : body)?.[0];
}

/** A real SMTP server on loopback that delivers nothing. */
export async function startMailSink(onMail: (mail: CaughtMail) => void): Promise<MailSink> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, done) {
      text(stream).then(source => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, code: codeIn(source), source });
        done();
      }, done);
    },
  });
  await new Promise<void>(resolve => smtp.listen(0, '127.0.0.1', resolve));
  const { port } = smtp.server.address() as AddressInfo;
  return {
    environment: { SMTP_URL: `smtp://127.0.0.1:${port}`, KYMO_MAIL_FROM: 'Kymo <kymo@school.example>' },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
