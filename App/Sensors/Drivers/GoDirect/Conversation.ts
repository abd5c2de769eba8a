import { clamp } from '../../../Models/Clamp';
import type { Characteristic, GattLink } from '../../../Platform/Bluetooth/BluetoothPort';
import { piecesOf, SMALLEST_PACKET } from '../../Wireless/Bytes';
import { answeredWithin, PATIENCE_MS, requireCharacteristic } from '../../Wireless/Gatt';
import { checksumOf, commandFrame, COMMANDS, layoutOf, MEASUREMENT_MARK, SAMPLES_DROPPED } from './Frames';

export const GO_DIRECT_UUIDS = {
  service: 'd91714ef-28b9-4f91-ba16-f0d9a604f112',
  command: 'f4bf14a6-c7d5-4b6d-8aa8-df1a7c83adcb',
  response: 'b41e6675-a329-40e0-aa01-44d2f444babe',
};

// prettier-ignore
const GREETING = [
  0xa5, 0x4a, 0x06, 0x49, 0x07, 0x48, 0x08, 0x47, 0x09, 0x46, 0x0a, 0x45, 0x0b, 0x44, 0x0c, 0x43, 0x0d, 0x42, 0x0e, 0x41,
];

/** A device's record rises with each right checksum and falls with each wrong one. */
const BEST_RECORD = 16;
const TRUSTED_RECORD = 3;

/** Commands, one at a time, and the frames that come back in pieces. */
export class Conversation {
  onMeasurement?: (frame: Uint8Array) => void;
  private counter = 0xff;
  private awaited?: { command: number; counter: number; resolve(reply: Uint8Array): void };
  private frame?: Uint8Array;
  private filled = 0;
  private checksumRecord = 0;

  private constructor(private readonly commands: Characteristic) {}

  static async begin(link: GattLink): Promise<Conversation> {
    const conversation = new Conversation(requireCharacteristic(link, GO_DIRECT_UUIDS.command));
    await requireCharacteristic(link, GO_DIRECT_UUIDS.response).subscribe(piece => conversation.join(piece));
    await conversation.ask(COMMANDS.init, GREETING);
    return conversation;
  }

  async ask(command: number, parameters: readonly number[] = []): Promise<Uint8Array> {
    const counter = (this.counter = (this.counter - 1) & 0xff);
    const reply = new Promise<Uint8Array>(resolve => (this.awaited = { command, counter, resolve }));
    for (const piece of piecesOf(commandFrame(command, counter, parameters))) await this.commands.write(piece);
    return answeredWithin(PATIENCE_MS, reply);
  }

  /** Later pieces have no header, so a lost one shows when the last piece, or the next frame, comes too soon. */
  private startsFrame(piece: Uint8Array): boolean {
    if (piece[0] === MEASUREMENT_MARK) {
      const isNote = Math.abs(piece[4] - SAMPLES_DROPPED) <= 1 && (!this.frame || piece[1] === piece.length);
      return isNote || layoutOf(piece) !== undefined;
    }
    const { awaited, frame } = this;
    // A reply never interrupts another, whose text could hold these two bytes by chance.
    const withinReply = frame !== undefined && frame[0] !== MEASUREMENT_MARK && frame[5] === awaited?.counter;
    return awaited !== undefined && !withinReply && piece[4] === awaited.command && piece[5] === awaited.counter;
  }

  /** Vernier does not promise right checksums, so they count only on a device that has been sending them. */
  private isDamaged(frame: Uint8Array): boolean {
    const right = frame[3] === checksumOf(frame);
    const trusted = this.checksumRecord >= TRUSTED_RECORD;
    this.checksumRecord = clamp(this.checksumRecord + (right ? 1 : -1), 0, BEST_RECORD);
    return trusted && !right;
  }

  private join(piece: Uint8Array): void {
    if (this.startsFrame(piece)) {
      this.frame = new Uint8Array(piece[1]);
      this.filled = 0;
    }
    const { frame } = this;
    if (!frame) return;
    const end = this.filled + piece.length;
    if (end <= frame.length) frame.set(piece, this.filled);
    this.filled = end;
    const isLastPiece = piece.length === frame.length % SMALLEST_PACKET;
    if (end >= frame.length || isLastPiece) this.frame = undefined;
    if (end !== frame.length) return;
    const damaged = this.isDamaged(frame);
    if (frame[0] === MEASUREMENT_MARK) {
      if (!damaged) this.onMeasurement?.(frame);
    } else {
      this.awaited?.resolve(frame);
      this.awaited = undefined;
    }
  }
}
