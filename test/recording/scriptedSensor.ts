import { Emitter } from '../../App/Models/Emitter';
import type { Measurement } from '../../App/Models/Measurement';
import type { Pacing, SampleSink, SensorEvent } from '../../App/Sensors/Sensor';

/** A wireless sensor with one measurement, named `id`, whose stream the test writes. */
export function scriptedSensor(id: string, facts: Partial<Measurement> = {}, pacing?: Pacing) {
  const events = new Emitter<SensorEvent>();
  const deviceId = id.padEnd(6, '0').toUpperCase();
  const limits = { minValid: -1e9, maxValid: 1e9, maxRateHz: 1000 };
  const sensor = {
    device: { id: deviceId, model: 'Dynamometer', transport: 'ble' as const, lastConnected: '' },
    measurements: [{ id, deviceId, name: 'Force', unit: 'N', quantity: 'force' as const, ...limits, ...facts }],
    sink: null as SampleSink | null,
    rateHz: 0,
    index: 0,
    listen: events.listen,
    emit: events.emit,
    begin() {
      sensor.index = 0;
      sensor.sink?.begin(id, pacing ?? { kind: 'periodic', periodMs: 1000 / sensor.rateHz });
    },
    async start(_ids: readonly string[], rateHz: number, sink: SampleSink) {
      Object.assign(sensor, { sink, rateHz });
      sensor.begin();
    },
    async stop() {
      sensor.sink = null;
    },
    disconnect: async () => undefined,
    send(values: ArrayLike<number>) {
      sensor.sink?.batch(id, sensor.index, values);
      sensor.index += values.length;
    },
    report: (value: number) => sensor.sink?.reading(id, Date.now(), value),
  };
  return sensor;
}
