/* global AudioWorkletProcessor, registerProcessor */

const CHUNK_SIZE = 1024;

/** Hands the microphone's audio to the page, several render quanta in each message. */
class Tap extends AudioWorkletProcessor {
  chunk = new Float32Array(CHUNK_SIZE);
  filled = 0;

  process([[channel]]) {
    for (const sample of channel ?? []) {
      this.chunk[this.filled++] = sample;
      if (this.filled < CHUNK_SIZE) continue;
      this.port.postMessage(this.chunk);
      this.filled = 0;
    }
    return true;
  }
}

registerProcessor('tap', Tap);
