/** Acts once the next frame has been painted. Returns the function that cancels. */
export function afterPaint(act: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(act)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Lets a tap be answered before long work starts. */
export function painted(): Promise<void> {
  return new Promise(afterPaint);
}
