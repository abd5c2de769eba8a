export interface SensorDevice {
  /** Six characters. */
  id: string;
  model: string;
  transport: 'ble' | 'interface' | 'builtin';
  batteryPct?: number;
  lastConnected: string;
}

/** `insecure` is a page without HTTPS, and `failed` a search that the system refused. */
export type RadioState = 'on' | 'off' | 'denied' | 'locationOff' | 'unsupported' | 'insecure' | 'failed';

/** A wireless sensor that was seen or remembered, and need not be connected. */
export interface Sighting extends Pick<SensorDevice, 'id' | 'model' | 'batteryPct'> {
  /** What the platform calls the device. */
  address: string;
  /** As advertised, so that a browser's chooser can find it again. */
  name: string;
  /** False for a sensor that is recognised but whose protocol is not published. */
  supported: boolean;
  rssi?: number;
}

/** `reconnecting` lasts five seconds, in which a run goes on. A `lost` sensor is still looked for. */
export type LinkState = 'connecting' | 'connected' | 'reconnecting' | 'lost';

export type SignalStrength = 'weak' | 'fair' | 'strong';

export function signalStrength(rssi: number): SignalStrength {
  if (rssi >= -60) return 'strong';
  return rssi >= -80 ? 'fair' : 'weak';
}
