import { Fault } from '../../Models/Fault';
import type { Measurement } from '../../Models/Measurement';
import type { SensorDevice } from '../../Models/SensorDevice';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { MicrophonePort } from '../../Platform/Microphone/MicrophonePort';
import type { MotionPort } from '../../Platform/Motion/MotionPort';
import type { PermissionKind, PermissionsPort } from '../../Platform/Permissions/PermissionsPort';
import type { Sensor } from '../Sensor';
import { accelerometerHardware, accelerometerMeasurements } from './Accelerometer';
import { BuiltInSensor, type Hardware } from './BuiltInSensor';
import { soundHardware, soundMeasurements } from './SoundLevel';

interface BuiltInPorts {
  clock: ClockPort;
  microphone: MicrophonePort;
  motion: MotionPort;
  permissions: PermissionsPort;
}

interface BuiltIn extends Pick<SensorDevice, 'id' | 'model'> {
  permission: PermissionKind;
  faults: { denied: string; unavailable: string };
  measurements(deviceId: string, ports: BuiltInPorts): Measurement[];
  hardware(ports: BuiltInPorts): Hardware;
}

const BUILT_INS: readonly BuiltIn[] = [
  {
    id: 'ACCELR',
    model: 'Accelerometer',
    permission: 'motion',
    faults: { denied: 'builtIn.motionDenied', unavailable: 'builtIn.noAccelerometer' },
    measurements: (deviceId, { motion }) => accelerometerMeasurements(deviceId, motion),
    hardware: ({ motion }) => accelerometerHardware(motion),
  },
  {
    id: 'SOUNDL',
    model: 'Sound level',
    permission: 'microphone',
    faults: { denied: 'builtIn.microphoneDenied', unavailable: 'builtIn.noMicrophone' },
    measurements: soundMeasurements,
    hardware: ({ microphone, clock }) => soundHardware(microphone, clock.now),
  },
];

export const BUILT_IN_DEVICES = BUILT_INS.map(({ id, model }) => ({ id, model }));

export async function isAllowedBuiltIn(deviceId: string, { permissions }: BuiltInPorts): Promise<boolean> {
  const builtIn = BUILT_INS.find(({ id }) => id === deviceId);
  return builtIn !== undefined && permissions.isGranted(builtIn.permission);
}

/** Asks for the permission if need be. Throws a fault that explains a denial or a device without the sensor. */
export async function connectBuiltIn(deviceId: string, ports: BuiltInPorts): Promise<Sensor> {
  const builtIn = BUILT_INS.find(({ id }) => id === deviceId);
  if (!builtIn) throw new Error(`There is no built-in sensor ${deviceId}`);
  const { model, permission, faults } = builtIn;
  const answer = await ports.permissions.request(permission);
  if (answer !== 'granted') throw new Fault(faults[answer]);

  const hardware: Hardware = report =>
    builtIn
      .hardware(ports)(report)
      .catch(() => Promise.reject(new Fault(faults.unavailable)));
  // Being allowed to use an accelerometer does not mean that there is one.
  if (permission === 'motion') (await hardware(() => undefined))();
  const device = {
    id: deviceId,
    model,
    transport: 'builtin',
    lastConnected: ports.clock.date().toISOString(),
  } as const;
  return new BuiltInSensor(device, builtIn.measurements(deviceId, ports), hardware, ports.clock.now);
}
