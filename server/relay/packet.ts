import WebSocket from 'ws';

interface Framing {
  /** Public in ws, but missing from its types. */
  Sender: { frame(data: Buffer, options: { fin: boolean; opcode: number }): Buffer[] };
}

const WHOLE_TEXT = { fin: true, opcode: 1 };

/** A text message as it goes on the wire. ws would make it anew for each socket, and write it in two pieces. */
export function packetOf(frame: Buffer): Buffer {
  return Buffer.concat((WebSocket as unknown as Framing).Sender.frame(frame, WHOLE_TEXT));
}
