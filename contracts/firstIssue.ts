import type { ZodError } from 'zod';

/** The first thing wrong with invalid data, and where it is. */
export function firstIssueOf({ issues: [{ path, message }] }: ZodError): string {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
