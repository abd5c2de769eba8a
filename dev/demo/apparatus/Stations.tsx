import type { ReactElement } from 'react';

import { layout } from '../../../App/Theme';

import { PROBE_KINDS } from '../../../App/Sensors/Catalogue/Catalogue';
import { bench, type BenchState } from './Bench';

import { View } from 'react-native';
import { Button } from '../../../App/Components/Button';
import { Choice } from '../../../App/Components/Choice';
import { FieldFrame } from '../../../App/Components/FieldFrame';
import { Select } from '../../../App/Components/Select';
import { Toggle } from '../../../App/Components/Toggle';

export interface Station {
  name: string;
  /** The models of the sensors that it acts on. */
  models: readonly string[];
  note: string;
  controls(state: BenchState): ReactElement;
}

function choiceOf<Key extends keyof BenchState>(
  key: Key,
  label: string,
  options: Record<string, BenchState[Key]>,
): Station['controls'] {
  const listed = Object.entries(options).map(([name, value]) => ({ label: name, value }));
  return state => (
    <Choice label={label} options={listed} value={state[key]} onChange={value => bench.act({ [key]: value })} />
  );
}

const dipProbe = choiceOf('phProbeIn', 'The probe stands in', { 'pH 4': 4, 'pH 7': 7, 'pH 10': 10, Flask: 'flask' });

function titration(state: BenchState): ReactElement {
  const pour = (titrantMl: number): void => bench.act({ titrantMl, phProbeIn: 'flask' });
  return (
    <>
      {dipProbe(state)}
      <FieldFrame label={`Titrant added: ${state.titrantMl.toFixed(1)} mL`}>
        <View style={layout.wrappingRow}>
          {[5, 1, 0.5].map(step => (
            <Button key={step} kind="secondary" label={`+${step} mL`} onPress={() => pour(state.titrantMl + step)} />
          ))}
          {state.titrantMl > 0 && <Button kind="plain" label="Fresh acid" onPress={() => pour(0)} />}
        </View>
      </FieldFrame>
    </>
  );
}

const PROBE_OPTIONS = [
  { label: 'Empty', value: '' },
  ...PROBE_KINDS.map(({ id, name }) => ({ label: name, value: id })).sort((a, b) => a.label.localeCompare(b.label)),
];

function ports({ probes }: BenchState): ReactElement {
  const plug = (port: number, kindId: string): void =>
    bench.act({ probes: probes.map((old, place) => (place === port ? kindId : old)) });
  return (
    <>
      {probes.map((kindId, port) => (
        <Select
          key={port}
          label={`Port ${port + 1}`}
          options={PROBE_OPTIONS}
          value={kindId}
          onChange={next => plug(port, next)}
        />
      ))}
    </>
  );
}

export const STATIONS: readonly Station[] = [
  {
    name: 'Motion',
    models: ['Accelerometer', 'BBC micro:bit'],
    note: 'The spring bobs at 1.25 Hz.',
    controls: choiceOf('motion', 'The device is', { Still: 'rest', 'On a spring': 'spring', Shaken: 'shake' }),
  },
  {
    name: 'Sound',
    models: ['Sound level'],
    note: 'The tone reads −9.0 dB of full scale. A sound level meter beside it shows 85 dB.',
    controls: choiceOf('sound', 'In the room', { Silence: 'quiet', Talk: 'talk', Tone: 'tone' }),
  },
  {
    name: 'Syringe',
    models: ['Gas pressure'],
    note: '20 mL of air was sealed in at 101.3 kPa.',
    controls: choiceOf(
      'syringeMl',
      'The plunger is at',
      Object.fromEntries([20, 18, 16, 14, 12, 10].map(ml => [`${ml} mL`, ml])),
    ),
  },
  {
    name: 'Titration',
    models: ['pH'],
    note: '25 mL of 0.1 M HCl, and 0.125 M NaOH. Calibrate the probe first.',
    controls: titration,
  },
  {
    name: 'Cooling',
    models: ['Temperature', 'ESP32'],
    note: 'The water is at 80 °C and the air at 22 °C. In air the probe’s time constant is 2 s.',
    controls: choiceOf('thermometerIn', 'The probe is in', { 'Hot water': 'hot', Air: 'air', Ice: 'ice' }),
  },
  {
    name: 'Cart',
    models: ['Force'],
    note: 'A 0.5 kg cart at 1 m/s bounces off the sensor’s spring. Zero the sensor first.',
    controls: () => (
      <Button kind="secondary" label="Push the cart" onPress={() => bench.act({ pushedAt: Date.now() })} />
    ),
  },
  {
    name: 'Grip',
    models: ['Hand dynamometer'],
    note: 'The dynamometer’s limit is 900 N.',
    controls: choiceOf('gripNewtons', 'The hand squeezes with', { '0 N': 0, '400 N': 400, '950 N': 950 }),
  },
  {
    name: 'Probes',
    models: ['Interface'],
    note: 'The voltage-current probe is on a 10 Ω resistor.',
    controls: ports,
  },
  {
    name: 'Radio',
    models: [],
    note: 'A run outlasts a dropout of up to 5 s.',
    controls: ({ bluetoothOn, inRange }) => (
      <>
        <Toggle label="Bluetooth is on" value={bluetoothOn} onChange={on => bench.act({ bluetoothOn: on })} />
        <Toggle label="Sensors are in range" value={inRange} onChange={near => bench.act({ inRange: near })} />
      </>
    ),
  },
];
