import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';

// The libraries' own JavaScript runs here, over stand-ins for their native modules.
function phone(OS: 'ios' | 'android', Version = 34) {
  const events = new EventEmitter();
  const subscribe = (name: string, listener: (event: unknown) => void) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const resolving = () => jest.fn(async () => undefined);
  const sensor = {
    isAvailable: resolving(),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
  };
  const audio = { init: jest.fn(), start: resolving(), stop: resolving() };
  const AppState = { currentState: 'active', addEventListener: subscribe };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS, Version },
    AppState,
    NativeModules: { RNSensorsAccelerometer: sensor, RNAudioRecord: audio },
    NativeEventEmitter: function () {
      return { addListener: subscribe, removeAllListeners: (name: string) => events.removeAllListeners(name) };
    },
  }));
  return { events, sensor, audio, AppState };
}

const settle = () => new Promise(resolve => setImmediate(resolve));

test.each([
  ['ios', -1],
  ['android', 9.80665],
] as const)('a face-up phone reads z = +9.81 on %s, timed by when the reading was taken', async (system, z) => {
  const { events, sensor } = phone(system);
  const { motion } = await import('../../App/Platform/Motion/Motion.native');
  const listener = jest.fn();
  const starting = motion.start(listener);
  await settle();
  for (const ageMs of [5000, 0])
    events.emit('RNSensorsAccelerometer', { x: 0, y: z / 2, z, timestamp: Date.now() - ageMs });
  (await starting)();

  const [early, late] = listener.mock.calls;
  expect([early[2].toFixed(2), early[3].toFixed(2)]).toEqual(['4.90', '9.81']);
  expect(late[0] - early[0]).toBeGreaterThan(4990);
  expect(sensor.setUpdateInterval).toHaveBeenCalledWith(10);
  expect(sensor.stopUpdates).toHaveBeenCalledTimes(1);
});

test('a phone with no accelerometer says so', async () => {
  phone('android').sensor.isAvailable.mockRejectedValue(new Error('No RNSensorsAccelerometer found'));
  const { motion } = await import('../../App/Platform/Motion/Motion.native');
  await expect(motion.start(jest.fn())).rejects.toThrow('no accelerometer');
});

test('the microphone gives scaled samples, none in the background, and starts again on return', async () => {
  const { events, audio, AppState } = phone('ios');
  const { microphone } = await import('../../App/Platform/Microphone/Microphone.native');
  const heard: number[] = [];
  const stop = await microphone.start((samples, rateHz) => heard.push(rateHz, ...samples));
  const chunk = Buffer.from(Int16Array.of(16384, -32768, 0).buffer).toString('base64');
  events.emit('data', chunk);
  AppState.currentState = 'background';
  events.emit('data', chunk);
  expect(heard).toEqual([44100, 0.5, -1, 0]);

  events.emit('change', 'active');
  stop();
  events.emit('change', 'active');
  await settle();
  expect(audio.start).toHaveBeenCalledTimes(2);
  expect(audio.stop.mock.invocationCallOrder.at(-1)).toBeGreaterThan(audio.start.mock.invocationCallOrder[1]);
});

test('the patched microphone library has no way to write a file', () => {
  for (const path of [
    'ios/RNAudioRecord.m',
    'android/src/main/java/com/goodatlas/audiorecord/RNAudioRecordModule.java',
  ]) {
    expect(readFileSync(require.resolve(`react-native-audio-record/${path}`), 'utf8')).not.toMatch(/file/i);
  }
});
