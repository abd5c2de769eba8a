import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { translator } from '../../App/Localization';
import { obstacleOf } from '../../App/Models/DataImport';
import { Fault } from '../../App/Models/Fault';
import { fileOf } from '../../App/Services/Files/ByteStream';
import { interpret } from '../../App/Services/Files/Csv/Interpret';
import { readTables } from '../../App/Services/Files/Csv/Tables';
import { entriesOf } from '../../App/Services/Files/Zip/ZipReader';
import { finishNow } from '../../App/Signal/Work';

/** The Import screen's preview. Its notes go to standard error, and a question that it would ask is a refusal. */
export async function inspectImport(path: string): Promise<unknown> {
  const file = fileOf(basename(path), await readFile(path));
  const { preview } = finishNow(interpret(await readTables(file, await entriesOf(file)), {}));
  const obstacle = obstacleOf(preview, {});
  if (obstacle) throw new Fault(obstacle.key, obstacle.values);
  for (const { key, values = {} } of preview.notes) process.stderr.write(`${translator.t(key, values)}\n`);
  return preview.runs.map(run => ({
    name: run.name,
    columns: run.columns.map(({ name, unit, count, mean, seconds }) => ({ name, unit, count, mean, seconds })),
  }));
}
