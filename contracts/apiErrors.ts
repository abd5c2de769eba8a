/** Every refusal of the server, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  invalid: 400,
  wrongCode: 400,
  signedOut: 401,
  wrongLogin: 401,
  wrongPassword: 403,
  forbidden: 403,
  mailOff: 403,
  domainRefused: 403,
  sessionLocked: 403,
  notFound: 404,
  sessionUnknown: 404,
  sessionClosed: 404,
  sessionFull: 409,
  newerCopy: 409,
  tooLarge: 413,
  storageFull: 413,
  tooManyFiles: 413,
  tooManySessions: 429,
  tooFast: 429,
  internal: 500,
  unavailable: 503,
  diskFull: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The placeholders of a refusal's sentence, such as the limit that was passed. */
export type ErrorValues = Record<string, string | number>;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.keys(ERROR_STATUS).includes(code);
}
