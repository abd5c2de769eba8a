// A test file that imports this one runs on a fake clock. IndexedDB's stand-in needs the real setImmediate.
beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => void jest.useRealTimers());

export async function settle(turns = 1) {
  for (let turn = 0; turn < turns; turn++) await new Promise(setImmediate);
}

/** Lets promises settle between steps. It is far quicker than Jest's own, which yields after every timer. */
export async function pass(ms: number, stepMs = 25) {
  await settle();
  for (let left = ms; left > 0; left -= stepMs) {
    jest.advanceTimersByTime(Math.min(stepMs, left));
    await settle();
  }
}

/** Runs the clock until the promise settles. */
export async function settled<Value>(promise: Promise<Value>) {
  let pending = true;
  void promise.catch(() => undefined).then(() => (pending = false));
  await settle();
  for (let waited = 0; pending; waited += 25) {
    if (waited > 60_000) throw new Error('The promise never settled');
    await pass(25);
  }
  return promise;
}
