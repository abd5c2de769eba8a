const CHUNK_SIZE = 1024;
/** A microphone that has only just opened gives zeros, which would read as silence. */
const WARM_UP_SECONDS = 0.25;

/** Hands the microphone's audio to the page, several render quanta in each message. */
class Tap extends globalThis.AudioWorkletProcessor {
  chunk = new Float32Array(CHUNK_SIZE);
  filled = 0;
  readyAt = globalThis.currentTime + WARM_UP_SECONDS;

  process([[channel]]) {
    if (globalThis.currentTime < this.readyAt) return true;
    for (const sample of channel ?? []) {
      this.chunk[this.filled++] = sample;
      if (this.filled < CHUNK_SIZE) continue;
      this.port.postMessage(this.chunk);
      this.filled = 0;
    }
    return true;
  }
}

globalThis.registerProcessor('tap', Tap);
