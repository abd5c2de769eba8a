import type { FastifyError, FastifyInstance } from 'fastify';
import { ZodError } from 'zod';

import type { ErrorReply } from '../../contracts/api';
import { ERROR_STATUS, type ErrorCode, type ErrorValues } from '../../contracts/apiErrors';
import { BYTES_PER_MB } from '../../contracts/mediaLimits';
import { causeOf } from '../causes';

const MESSAGES: Record<ErrorCode, string> = {
  invalid: 'The request is not valid.',
  wrongCode: 'The code is wrong or has expired.',
  signedOut: 'The token is missing, wrong or expired.',
  wrongLogin: 'The email or password is wrong.',
  wrongPassword: 'The password is wrong.',
  forbidden: 'Only the host may do this.',
  mailOff: 'This server sends no mail. Its administrator creates accounts.',
  domainRefused: 'Sign-up is open only to addresses at certain domains.',
  sessionLocked: 'The host has locked the session.',
  notFound: 'Not found.',
  sessionUnknown: 'The join code is wrong or has expired.',
  sessionClosed: 'The host has closed the session.',
  sessionFull: 'Session full.',
  newerCopy: 'The server holds a newer copy.',
  tooLarge: 'The upload is larger than the limit.',
  storageFull: "The account's storage is full.",
  tooManyFiles: 'The account holds too many files.',
  tooManySessions: 'The account has too many open sessions.',
  tooFast: 'Too many requests. Wait and try again.',
  internal: 'The server failed. Its log has the cause.',
  unavailable: 'The server cannot reach its database.',
  diskFull: "The server's disk is full.",
};

export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly values?: ErrorValues;

  constructor(code: ErrorCode, values?: ErrorValues) {
    super(MESSAGES[code]);
    this.code = code;
    this.values = values;
  }
}

export function refuse(code: ErrorCode, values?: ErrorValues): never {
  throw new Refusal(code, values);
}

export function tooLarge(maxBytes: number): Refusal {
  return new Refusal('tooLarge', { megabytes: maxBytes / BYTES_PER_MB });
}

function refusalOf(error: FastifyError, bodyLimit: number): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code } = error;
  if (statusCode === 413) return tooLarge(bodyLimit);
  if (statusCode < 500 || error instanceof ZodError) return new Refusal('invalid', { cause: causeOf(error) });
  // The file system's, SQLite's and PostgreSQL's words for it.
  return new Refusal(['ENOSPC', 'SQLITE_FULL', '53100'].includes(code) ? 'diskFull' : 'internal');
}

export function answerErrors(app: FastifyInstance, log: (line: string) => void): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code, message, values } = refusalOf(error, request.routeOptions.bodyLimit);
    // The route's pattern is logged and not its address, which may be a secret.
    if (ERROR_STATUS[code] >= 500) log(`${request.method} ${request.routeOptions.url}: ${error.stack}`);
    if (code === 'tooFast') reply.header('retry-after', values?.seconds);
    // A browser reads the reply only once it has sent its whole upload.
    request.raw.unpipe().resume();
    const body: ErrorReply = { code, message, values };
    return reply.code(ERROR_STATUS[code]).header('cache-control', 'no-store').send(body);
  });
  // A person who mistypes an address lands on Home.
  app.setNotFoundHandler(({ method, url, headers }, reply) =>
    method === 'GET' && url !== '/' && headers.accept?.includes('text/html') ? reply.redirect('/') : refuse('notFound'),
  );
}
