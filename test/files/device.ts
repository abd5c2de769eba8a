import { translator } from '../../App/Localization';
import { obstacleOf, type ImportChoices } from '../../App/Models/DataImport';
import { Fault, phraseOf, type Phrase } from '../../App/Models/Fault';
import type { StoragePort } from '../../App/Platform/Storage/StoragePort';
import { createCalculated } from '../../App/Services/Calculated';
import { createColumns } from '../../App/Services/Columns';
import { createFiles } from '../../App/Services/Files';
import { createMedia } from '../../App/Services/Media';
import { fakeClock } from '../fakes/clock';
import { fakeDocument, fakeDocuments } from '../fakes/documents';
import { fakeDrawing } from '../fakes/drawing';
import { fakeMediaFiles } from '../fakes/mediaFiles';
import { fakeStorage } from '../fakes/storage';
import { fakeVideo } from '../fakes/video';
import { openVault } from '../storage/contents';

/** The files service over real storage, as on one device. */
export function newDevice(storage: StoragePort = fakeStorage()) {
  const ports = {
    clock: fakeClock(),
    documents: fakeDocuments(),
    drawing: fakeDrawing(),
    mediaFiles: fakeMediaFiles(),
    video: fakeVideo(),
  };
  const { vault, bank } = openVault(storage);
  const media = createMedia({ ports, vault });
  const calculated = createCalculated({ bank });
  const columns = createColumns({ bank, calculated });
  return { ports, vault, bank, media, columns, files: createFiles({ ports, vault, bank, media, columns, calculated }) };
}

export type Device = ReturnType<typeof newDevice>;

export function inWords({ key, values = {} }: Phrase) {
  if (!translator.exists(key, values)) throw new Error(`No string for ${key}`);
  return translator.t(key, values);
}

export function refusalOf(attempt: Promise<unknown>) {
  return attempt.then(
    () => 'accepted',
    error => inWords(phraseOf(error)),
  );
}

let reader: Device | undefined;

export async function readTable(
  content: string | Uint8Array,
  choices: ImportChoices = {},
  device = (reader ??= newDevice()),
) {
  const opened = await device.files.open(fakeDocument('data.csv', content));
  if (opened.kind !== 'table') throw new Error('Not a table');
  return opened.interpret(choices);
}

/** Each run by name, and each of its columns as "heading: time=value …", after a real import. */
export async function imported(content: string | Uint8Array, choices: ImportChoices = {}) {
  const device = (reader ??= newDevice());
  const { preview, store } = await readTable(content, choices, device);
  const obstacle = obstacleOf(preview, choices);
  if (obstacle) throw new Fault(obstacle.key, obstacle.values);
  const { id } = await store({ title: 'Data', units: {} });
  const lines: string[] = [];
  for (const run of (await device.vault.open(id))!.runs) {
    lines.push(`[${run.name}]`);
    for (const { name, unit, values, time } of await device.bank.using(run, () => device.columns.of(run, [], {}))) {
      const cells = [...values.read(0, values.length)].map((value, index) =>
        run.mode === 'table' ? value : `${Number(time.at(index).toFixed(5))}=${value}`,
      );
      lines.push(`${name}${unit && ` (${unit})`}: ${cells.join(' ')}`);
    }
  }
  return lines;
}

export async function notesOn(content: string | Uint8Array, choices?: ImportChoices) {
  return (await readTable(content, choices)).preview.notes.map(inWords);
}
