import type { Action, PayloadAction } from '@reduxjs/toolkit';
import { call, delay, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import { phraseOf, type Phrase } from '../../Models/Fault';
import type { Sighting } from '../../Models/SensorDevice';
import type { Sensor } from '../../Services/Radio';
import type { Services } from '../../Services/Services';
import { selectSensors } from '../../Stores/Sensors/Selectors';
import { sensorsActions } from '../../Stores/Sensors/Slice';
import { channelOf } from '../Events';
import { fillNeeds, followChange, offer } from './Wiring';

const SEEKING_MS = 5 * 60_000;
const BETWEEN_TRIES_MS = 1000;

function* describe({ rssi, batteryPct, ...sighting }: Sighting, sensor: Sensor): SagaGenerator<void> {
  const { device, measurements } = sensor;
  yield* put(sensorsActions.described({ address: sighting.address, device, measurements: [...measurements] }));
  yield* put(sensorsActions.remembered({ ...sighting, measurementIds: measurements.map(({ id }) => id) }));
}

/** Mirrors a connected sensor in the store until it is lost, and returns the reason. */
function* serve({ hub }: Services, sighting: Sighting, sensor: Sensor, picked: boolean): SagaGenerator<Phrase> {
  const { address } = sighting;
  const events = channelOf(hub.listen);
  try {
    hub.attach(sensor);
    let { measurements } = sensor;
    yield* describe(sighting, sensor);
    yield* put(sensorsActions.linkChanged({ address, link: 'connected' }));
    yield* picked ? offer(measurements) : fillNeeds(measurements);
    for (;;) {
      const event = yield* take(events);
      if (!('sensor' in event) || event.sensor !== sensor) continue;
      if (event.type === 'lost') return event.reason;
      if (event.type === 'described') {
        const before = measurements;
        measurements = sensor.measurements;
        yield* describe(sighting, sensor);
        yield* followChange(before, measurements);
      } else {
        const link = event.type === 'dropped' ? 'reconnecting' : 'connected';
        const failure = event.type === 'failed' ? phraseOf(event.error) : undefined;
        yield* put(sensorsActions.linkChanged({ address, link, failure }));
      }
    }
  } finally {
    events.close();
  }
}

function* seek({ radio }: Services, sighting: Sighting): SagaGenerator<Sensor> {
  for (;;) {
    yield* delay(BETWEEN_TRIES_MS);
    const sensor = yield* call(() => radio.connect(sighting).catch(() => undefined));
    if (sensor) return sensor;
  }
}

/** Keeps a sensor connected, and looks for it when it goes out of range. Returns why that has ended. */
function* keep(services: Services, sighting: Sighting): SagaGenerator<Phrase> {
  try {
    let sensor = yield* call(() => services.radio.connect(sighting));
    for (let picked = true; ; picked = false) {
      const reason = yield* serve(services, sighting, sensor, picked);
      // A sensor that is in range but silent would only fall silent again.
      if (reason.key !== 'sensorLink.lost') return reason;
      yield* put(sensorsActions.linkChanged({ address: sighting.address, link: 'lost' }));
      const { found } = yield* race({ found: call(seek, services, sighting), gaveUp: delay(SEEKING_MS) });
      if (!found) return reason;
      sensor = found;
    }
  } catch (error) {
    return phraseOf(error);
  }
}

function* holdLink(services: Services, sighting: Sighting): SagaGenerator<void> {
  const { address } = sighting;
  const { links, connected } = yield* select(selectSensors);
  if (links[address]) return yield* offer(connected.find(sensor => sensor.address === address)?.measurements ?? []);

  yield* put(sensorsActions.linkChanged({ address, link: 'connecting' }));
  const { failure } = yield* race({
    failure: call(keep, services, sighting),
    dismissed: take((action: Action) => sensorsActions.disconnectRequested.match(action) && action.payload === address),
  });
  const left = (yield* select(selectSensors)).connected.find(sensor => sensor.address === address);
  // The row offers to connect again only once the old link has gone.
  yield* call(() =>
    Promise.allSettled([left && services.hub.detach(left.device.id), services.radio.disconnect(address)]),
  );
  yield* put(sensorsActions.linkChanged({ address, link: null, failure }));
  if (left && !failure) yield* followChange(left.measurements, []);
}

export function* connectChosen(services: Services, name?: string): SagaGenerator<void> {
  const sighting = yield* call(() => services.radio.choose(name));
  if (!sighting) return;
  // A browser lists nothing by itself, so this gives the choice a row while it connects.
  yield* put(sensorsActions.sighted([sighting]));
  yield* holdLink(services, sighting);
}

export function* connectListed(services: Services, { payload: address }: PayloadAction<string>): SagaGenerator<void> {
  const { radio } = services;
  const { nearby, remembered } = yield* select(selectSensors);
  const listed = [...radio.builtIn, ...nearby, ...remembered].find(sighting => sighting.address === address);
  if (!listed?.supported) return;
  yield* radio.needsChoosing(address) ? connectChosen(services, listed.name) : holdLink(services, listed);
}
