import { ZodError } from 'zod';

import { firstIssueOf } from '../contracts/firstIssue';

const MAX_CAUSE_LENGTH = 300;

/** One line that names what went wrong, and for invalid data where. */
export function causeOf(error: unknown): string {
  if (error instanceof ZodError) return firstIssueOf(error).slice(0, MAX_CAUSE_LENGTH);
  // A failed connection to a name with several addresses has no message of its own.
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return (error as Partial<Error> | null)?.message ?? String(error);
}

/** Runs a step of starting up, and names the setting or file to look at if it fails. */
export async function blaming<Result>(name: string, step: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    throw new Error(`${name}: ${causeOf(error)}`, { cause: error });
  }
}
