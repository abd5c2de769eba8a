import { FakeRadio } from '../../dev/radio/FakeRadio';

/** A radio that is on, in an empty room. */
export function fakeBluetooth() {
  return new FakeRadio();
}
