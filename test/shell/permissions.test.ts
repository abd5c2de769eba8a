import { dirname, join } from 'node:path';

const library = dirname(require.resolve('react-native-permissions'));

/** Runs the library's own JavaScript over a stand-in for its native module, which gives these answers. */
async function phone(OS: 'ios' | 'android', Version: number, answers: Record<string, string>) {
  const calls = { checked: [] as string[], prompted: [] as string[] };
  const one = (log: string[]) => (permission: string) => {
    const name = permission.replace(`${OS}.permission.`, '');
    log.push(name);
    return answers[name];
  };
  const many = (log: string[]) => async (permissions: string[]) =>
    Object.fromEntries(permissions.map(permission => [permission, one(log)(permission)]));
  // Only Android's module takes several permissions at once.
  const native =
    OS === 'ios'
      ? { check: one(calls.checked), request: one(calls.prompted) }
      : { checkMultiple: many(calls.checked), requestMultiple: many(calls.prompted) };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS, Version },
    TurboModuleRegistry: { getEnforcing: () => native },
  }));
  // Metro picks these two files by platform.
  for (const file of ['methods', 'permissions'])
    jest.doMock(join(library, `${file}.js`), () => jest.requireActual(join(library, `${file}.${OS}.js`)));
  return { calls, ...(await import('../../App/Platform/Permissions/Permissions.native')) };
}

describe.each([
  ['android', 31, 'bluetooth', { BLUETOOTH_SCAN: 'granted', BLUETOOTH_CONNECT: 'granted' }, 'granted'],
  ['android', 31, 'bluetooth', { BLUETOOTH_SCAN: 'granted', BLUETOOTH_CONNECT: 'denied' }, 'denied'],
  ['android', 30, 'bluetooth', { ACCESS_FINE_LOCATION: 'granted' }, 'granted'],
  ['android', 34, 'microphone', { RECORD_AUDIO: 'denied' }, 'denied'],
  ['android', 34, 'photos', {}, 'granted'],
  ['ios', 18, 'motion', {}, 'granted'],
  ['ios', 18, 'microphone', { MICROPHONE: 'granted' }, 'granted'],
  ['ios', 18, 'bluetooth', { BLUETOOTH: 'blocked' }, 'denied'],
  ['ios', 18, 'photos', { PHOTO_LIBRARY: 'limited' }, 'granted'],
  ['ios', 18, 'camera', { CAMERA: 'unavailable' }, 'unavailable'],
] as const)('on %s %d, %s with the answers %j', (system, version, kind, answers, expected) => {
  test(`is ${expected} on request`, async () => {
    const { permissions, calls } = await phone(system, version, answers);
    expect(await permissions.request(kind)).toBe(expected);
    expect(calls).toEqual({ checked: [], prompted: Object.keys(answers) });
  });

  test('is checked without a prompt', async () => {
    const { permissions, calls } = await phone(system, version, answers);
    expect(await permissions.isGranted(kind)).toBe(expected === 'granted');
    expect(calls).toEqual({ checked: Object.keys(answers), prompted: [] });
  });
});
