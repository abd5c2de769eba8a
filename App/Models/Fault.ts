/** A sentence for the user that is not yet translated: a key of en.json and its placeholders. */
export interface Phrase {
  key: string;
  values?: Record<string, string | number>;
}

/** An error whose cause the user is told, in their language. */
export class Fault extends Error {
  readonly phrase: Phrase;

  constructor(key: string, values?: Phrase['values']) {
    super(key);
    this.name = 'Fault';
    this.phrase = values ? { key, values } : { key };
  }
}

export function phraseOf(error: unknown): Phrase {
  if (error instanceof Fault) return error.phrase;
  return { key: 'common.unexpected', values: { cause: error instanceof Error ? error.message : String(error) } };
}

export function isFault(error: unknown, key: string): error is Fault {
  return error instanceof Fault && error.phrase.key === key;
}
