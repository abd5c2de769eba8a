import { same } from '../../Models/Same';
import type { RadioState, Sighting } from '../../Models/SensorDevice';
import type { Ports } from '../../Platform/Ports';
import { Neighbourhood } from './Neighbourhood';

export type SearchEvent = { type: 'radio'; state: RadioState } | { type: 'sighted'; sightings: Sighting[] };

type SearchPorts = Pick<Ports, 'bluetooth' | 'clock' | 'permissions'>;
type Recognition = Pick<typeof import('../../Sensors/Wireless'), 'isSensor' | 'sightingOf'>;

const LISTING_MS = 400;

/** Asks for the permission first, because Android reports a radio that it will not let the app use as on. */
export async function watchRadio(ports: SearchPorts, listener: (state: RadioState) => void): Promise<() => void> {
  const asks = ports.bluetooth.discovery.kind === 'scan';
  if (!asks || (await ports.permissions.request('bluetooth')) !== 'denied') return ports.bluetooth.watch(listener);
  listener('denied');
  return () => undefined;
}

function scan({ bluetooth, clock }: SearchPorts, known: Recognition, tell: (event: SearchEvent) => void): () => void {
  if (bluetooth.discovery.kind !== 'scan') return () => undefined;
  const neighbourhood = new Neighbourhood();
  let told: Sighting[] = [];
  const list = (): void => {
    const sightings = neighbourhood.list(clock.now());
    if (!same(sightings, told)) tell({ type: 'sighted', sightings });
    told = sightings;
  };
  const stopScan = bluetooth.discovery.scan(
    found => known.isSensor(found) && neighbourhood.hear(known.sightingOf(found), clock.now()),
    state => tell({ type: 'radio', state }),
  );
  const timer = setInterval(list, LISTING_MS);
  list();
  return () => {
    clearInterval(timer);
    stopScan();
  };
}

/** Scans whenever the radio is on, until the returned function is called. */
export function search(
  ports: SearchPorts,
  recognition: Promise<Recognition>,
  tell: (event: SearchEvent) => void,
): () => void {
  let stopped = false;
  let stopScan: (() => void) | undefined;
  const watching = recognition
    .then(known =>
      watchRadio(ports, state => {
        if (stopped) return;
        stopScan?.();
        tell({ type: 'radio', state });
        stopScan = state === 'on' ? scan(ports, known, tell) : undefined;
      }),
    )
    .catch(() => tell({ type: 'radio', state: 'failed' }));
  return () => {
    stopped = true;
    stopScan?.();
    void watching.then(stopWatching => stopWatching?.());
  };
}
