import { createInterface } from 'node:readline';

import { newPasswordField } from '../../contracts/api';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../contracts/apiLimits';

/** Asks twice at a terminal, unseen, or else takes the first line of standard input. */
export async function readNewPassword(): Promise<string> {
  const { stdin, stderr } = process;
  // With no output, nothing typed is echoed.
  const reader = createInterface({ input: stdin, terminal: stdin.isTTY, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (stdin.isTTY) stderr.write(prompt);
    const line = await lines.next();
    if (stdin.isTTY) stderr.write('\n');
    if (line.done) throw new Error('No password was given.');
    return line.value;
  }

  try {
    const password = await ask('Password: ');
    if (!newPasswordField.safeParse(password).success) {
      throw new Error(`A password needs ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`);
    }
    if (stdin.isTTY && password !== (await ask('Password again: '))) throw new Error('The two passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}
