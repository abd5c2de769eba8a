import { probeKind } from '../../../App/Sensors/Catalogue/Catalogue';
import { FakeRadio } from '../../radio/FakeRadio';
import { GoDirectDevice } from '../../radio/GoDirectDevice';
import { catalogueProbe, handDynamometer, KymoDevice, type FakeProbe } from '../../radio/KymoDevice';
import { microBit } from '../../radio/MicroBit';
import { Peripheral, type Signal } from '../../radio/Peripheral';
import { uartBoard } from '../../radio/StreamingBoards';
import { bench, force, gripForce, motion, ph, pressure, temperature } from './Bench';
import { noisy } from './Physics';

function sensor(model: string, id: string, battery: number, kindId: string, signal: Signal): KymoDevice {
  return new KymoDevice({ model, id, battery, probe: catalogueProbe(kindId, signal) });
}

const sweep: Signal = atMs => Math.sin(atMs / 800);

/** The probes that the bench has an experiment for: a 10 Ω resistor on a slow supply, and a Hall sample in a swept field. */
const EXPERIMENTS: Record<string, Signal[] | undefined> = {
  'voltage-current': [noisy(atMs => 5 * sweep(atMs), 0.005), noisy(atMs => 0.5 * sweep(atMs), 0.001)],
  'semiconductor-hall-effect-apparatus': [
    noisy(atMs => 40 * sweep(atMs), 0.1),
    noisy(() => 5, 0.005),
    noisy(atMs => 80 * sweep(atMs), 0.1),
  ],
  'absolute-pressure-temperature': [pressure, noisy(() => 22, 0.02)],
  'gas-pressure': [pressure],
  temperature: [temperature],
  thermocouple: [temperature],
  force: [force],
  ph: [ph],
};

/** Any other probe drifts gently around a third of its range. */
function benchProbe(kindId: string): FakeProbe | undefined {
  const drifting = probeKind(kindId)?.parts.map(({ maxValid }) =>
    noisy(atMs => maxValid * (0.33 + 0.02 * sweep(atMs / 4)), maxValid / 2000),
  );
  return drifting && catalogueProbe(kindId, ...(EXPERIMENTS[kindId] ?? drifting));
}

const daylight = noisy(atMs => 420 + 60 * sweep(atMs / 3), 1.5);

/** A classroom's worth of sensors, which follow the bench. */
export function furnishedRoom(): FakeRadio {
  const radio = new FakeRadio();
  const unit = new KymoDevice({ model: 'Interface', id: '1F4C20', battery: 100, ports: bench.state().probes.length });
  const light = { number: 1, sensorId: 611, name: 'Light', unit: 'lux', min: 0, max: 150_000, isDefault: true };
  const devices = [
    sensor('Gas pressure', 'B07E15', 92, 'gas-pressure', pressure),
    sensor('pH', 'AC1D07', 78, 'ph', ph),
    sensor('Temperature', 'C0013D', 55, 'fast-response-temperature', temperature),
    sensor('Force', 'F02CE9', 84, 'force', force),
    handDynamometer(gripForce).withBattery(12),
    unit,
    new GoDirectDevice('GDX-LC', '091004K7', [{ ...light, signal: daylight }]),
    microBit('tuvep', motion),
    uartBoard('ESP32', 100, atMs => `${temperature(atMs).toFixed(2)},${daylight(atMs).toFixed(0)}\r\n`),
    new Peripheral('Motion 055-808>1'),
  ].map((device, place) => radio.add(device.withSignal(-44 - 5 * place)));

  let plugged: readonly string[] = [];
  function follow(): void {
    const { probes, bluetoothOn, inRange } = bench.state();
    probes.forEach((kindId, place) => kindId !== plugged[place] && unit.plug(place + 1, benchProbe(kindId)));
    plugged = probes;
    if (bluetoothOn !== (radio.state === 'on')) radio.setState(bluetoothOn ? 'on' : 'off');
    for (const device of devices) device.setInRange(inRange);
  }
  follow();
  bench.listen(follow);
  return radio;
}
