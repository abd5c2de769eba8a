import type { ImportChoices, Question, QuestionKind } from '../../../Models/DataImport';
import type { Phrase } from '../../../Models/Fault';

const MAX_NOTES = 20;

/** Gathers what the user has to be told or asked while a table is interpreted. */
export class Findings {
  readonly questions: Question[] = [];
  private readonly noted = new Map<string, Phrase>();
  private readonly last: Phrase[] = [];

  constructor(readonly choices: ImportChoices) {}

  get notes(): Phrase[] {
    const all = [...this.noted.values(), ...this.last];
    const more = all.length - MAX_NOTES;
    return more > 0 ? [...all.slice(0, MAX_NOTES), { key: 'importNotes.more', values: { number: more } }] : all;
  }

  note(key: string, values?: Phrase['values']): void {
    this.noted.set(JSON.stringify([key, values]), { key, values });
  }

  /** For a note on a single row. There may be many, and they must not crowd out the others. */
  noteLast(key: string, values: Phrase['values']): void {
    this.last.push({ key, values });
  }

  /** Each kind of question is asked once, about its first case. Gives the answer, if there is one yet. */
  ask<Kind extends QuestionKind>(kind: Kind, values: Phrase['values']): ImportChoices[Kind] {
    if (!this.questions.some(question => question.kind === kind)) {
      this.questions.push({ kind, phrase: { key: `importQuestions.${kind}`, values } });
    }
    return this.choices[kind];
  }
}
