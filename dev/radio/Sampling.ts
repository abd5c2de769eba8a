/** A usual connection interval. Whatever falls due within one leaves together. */
const DELIVERY_MS = 15;

/** Calls `take` with the exact time of each sample, however late the timer runs. Returns the function that stops it. */
export function sampleEvery(periodMs: number, take: (atMs: number) => void): () => void {
  const startedAt = Date.now();
  let taken = 0;
  let stopped = false;
  const timer = setInterval(() => {
    const due = (Date.now() - startedAt) / periodMs;
    while (taken <= due && !stopped) take(startedAt + taken++ * periodMs);
  }, DELIVERY_MS);
  return () => {
    stopped = true;
    clearInterval(timer);
  };
}
