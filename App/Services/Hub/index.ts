import { Emitter } from '../../Models/Emitter';
import { type Measurement, rateCapHz, withoutClashes } from '../../Models/Measurement';
import type { Calibration } from '../../Models/Run';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { SampleSink, Sensor, SensorEvent } from '../../Sensors/Sensor';
import { correctionFor } from '../../Signal/Correction';
import type { Claim, Hub, HubEvent } from './Hub';
import { Station } from './Station';

export type { Hub } from './Hub';

interface Demand {
  ids: readonly string[];
  rateHz: number;
}

function offeredOf(sensor: Sensor, ids: readonly string[]): Measurement[] {
  return sensor.measurements.filter(measurement => ids.includes(measurement.id));
}

export function createHub({ ports }: { ports: { clock: ClockPort } }): Hub {
  const events = new Emitter<HubEvent>();
  const stations = new Map<Station, () => void>();
  let demands: Demand[] = [];
  let calibrations: Readonly<Record<string, Calibration | undefined>> = {};

  function tellOverloads(): void {
    events.emit({ type: 'overloads', overloads: [...stations.keys()].flatMap(station => station.overloads()) });
  }

  /** Where measurements exclude one another, the newest observer wins: its screen is on top. */
  function serveObservers(station: Station): void {
    if (station.claimed || !stations.has(station)) return;
    const { sensor } = station;
    const relevant = demands.filter(demand => offeredOf(sensor, demand.ids).length > 0);
    const measurements = withoutClashes([...new Set(relevant.flatMap(demand => offeredOf(sensor, demand.ids)))]);
    const rateHz = Math.min(rateCapHz(measurements), Math.max(...relevant.map(demand => demand.rateHz)));
    station.run(measurements, rateHz).catch((error: unknown) => events.emit({ type: 'failed', sensor, error }));
  }

  function setDemands(next: Demand[]): void {
    demands = next;
    [...stations.keys()].forEach(serveObservers);
  }

  function letGo(deviceId: string): Sensor | undefined {
    const station = [...stations.keys()].find(({ sensor }) => sensor.device.id === deviceId);
    if (!station) return undefined;
    stations.get(station)?.();
    stations.delete(station);
    station.halt();
    station.keepChannels([]);
    return station.sensor;
  }

  function hear(station: Station, event: SensorEvent): void {
    if (event.type === 'lost') letGo(station.sensor.device.id);
    if (event.type === 'dropped') station.forgetReadings();
    if (event.type === 'described') serveObservers(station);
    events.emit({ ...event, sensor: station.sensor });
  }

  function claim(ids: readonly string[], rateHz: number, sink: SampleSink): Claim {
    const claimed = [...stations.keys()].filter(({ sensor }) => offeredOf(sensor, ids).length > 0);
    const starts = claimed.map(station => station.run(offeredOf(station.sensor, ids), rateHz, sink));
    return {
      started: Promise.all(starts).then(() => undefined),
      release: () => {
        const released = claimed.splice(0);
        for (const station of released) station.halt();
        released.forEach(serveObservers);
      },
    };
  }

  const hub: Hub = {
    attach: sensor => {
      const replaced = letGo(sensor.device.id);
      if (replaced) events.emit({ type: 'detached', sensor: replaced });
      const station = new Station(sensor, ports.clock.now, tellOverloads);
      stations.set(
        station,
        sensor.listen(event => hear(station, event)),
      );
      serveObservers(station);
      events.emit({ type: 'attached', sensor });
    },
    detach: async deviceId => {
      const sensor = letGo(deviceId);
      if (!sensor) return;
      events.emit({ type: 'detached', sensor });
      await sensor.disconnect();
    },
    sensors: () => [...stations.keys()].map(station => station.sensor),
    find: measurementId => {
      for (const { sensor } of stations.keys()) {
        const measurement = sensor.measurements.find(({ id }) => id === measurementId);
        if (measurement) return { sensor, measurement, calibration: calibrations[measurementId] };
      }
      return undefined;
    },
    setCalibrations: next => {
      calibrations = next;
    },
    observe: (ids, rateHz) => {
      const demand = { ids, rateHz };
      setDemands([demand, ...demands]);
      return () => setDemands(demands.filter(other => other !== demand));
    },
    latest: measurementId => {
      for (const station of stations.keys()) {
        const value = station.latest(measurementId);
        if (value !== undefined) return value;
      }
      return NaN;
    },
    reading: input => {
      const found = input.boundTo === null ? undefined : hub.find(input.boundTo);
      const correction = found && correctionFor({ ...found, input });
      return correction ? hub.latest(found.measurement.id) * correction.scale + correction.offset : NaN;
    },
    claim,
    listen: events.listen,
  };
  return hub;
}
