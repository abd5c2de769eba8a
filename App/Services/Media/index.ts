import { Fault } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import { formatOf, MEDIA_FORMATS, type MediaItem, type PickedMedia } from '../../Models/MediaItem';
import { takingTurns } from '../../Models/Turns';
import type { Ports } from '../../Platform/Ports';
import type { Vault } from '../Vault/Vault';
import type { Admitted } from './Intake';
import type { Media } from './Media';
import { createStills, type StillPorts } from './Stills';
import { sweepMedia, type MediaRecord } from './Sweep';

interface MediaNeeds {
  ports: StillPorts & Pick<Ports, 'clock'>;
  vault: Vault;
}

const SPARED_MS = 24 * 60 * 60 * 1000;

export function createMedia({ ports, vault }: MediaNeeds): Media {
  const { clock, mediaFiles } = ports;
  const records = vault.collection<MediaRecord>('media');
  const inTurn = takingTurns();

  async function checked(file: PickedMedia | Uint8Array): Promise<Admitted> {
    return (await import('./Intake')).admit(file, ports);
  }

  async function keep(item: MediaItem, file?: Admitted): Promise<MediaItem> {
    await inTurn(() => records.put({ id: item.id, item, sparedUntil: clock.date().getTime() + SPARED_MS }));
    try {
      if (file && !(await mediaFiles.uriOf(item.localUri))) await file.storeAs(item.localUri);
      return item;
    } catch {
      await records.remove(item.id);
      throw new Fault('media.notStored');
    }
  }

  async function add(source: PickedMedia | Uint8Array): Promise<MediaItem> {
    const file = await checked(source);
    const { format, width, height, byteLength } = file;
    const { type } = MEDIA_FORMATS[format];
    const item = { id: newId(), type, localUri: `${newId()}.${format}`, width, height, byteLength, annotations: [] };
    return keep(item, file);
  }

  async function get(id: string): Promise<MediaItem | undefined> {
    return (await records.get(id))?.item;
  }

  return {
    ...createStills(ports),
    get,
    addBytes: add,
    // A picked file that will not go is left to the system, which empties caches itself.
    addPicked: picked => add(picked).finally(() => mediaFiles.discardPicked(picked).catch(() => undefined)),
    annotate: (item, annotations) => keep({ ...item, id: newId(), annotations }),

    async restore(item, bytes) {
      const file = await checked(bytes);
      if (file.format !== formatOf(item)) throw new Fault('media.damaged');
      await keep((await get(item.id)) ?? { ...item, byteLength: file.byteLength }, file);
    },

    async settle(id) {
      const item = await get(id);
      if (item) await records.put({ id, item });
    },

    sweep: () => inTurn(() => sweepMedia(vault, mediaFiles, clock.date().getTime())),
  };
}
