import type { Driver } from '../Wireless/Driver';
import { goDirectDriver } from './GoDirect/GoDirectDriver';
import { kymoDriver } from './Kymo/KymoDriver';
import { phyphoxDriver } from './Phyphox/PhyphoxDriver';
import { MICRO_BIT } from './Table/MicroBit';
import { SCIENCE_JOURNAL } from './Table/ScienceJournal';
import { SENSOR_TAG } from './Table/SensorTag';
import { STANDARD } from './Table/Standard';
import { tableDriver } from './Table/TableDriver';
import { uartDriver } from './Uart/UartDriver';

/** Drivers are picked by the services found after connecting, since a browser never shows an advertisement. */
export const DRIVERS: readonly Driver[] = [
  kymoDriver,
  goDirectDriver,
  phyphoxDriver,
  tableDriver([...MICRO_BIT, ...SCIENCE_JOURNAL, ...SENSOR_TAG, ...STANDARD]),
  uartDriver,
];
