export { PROBE_KINDS } from '../Catalogue/Catalogue';
export { CHOOSER_FILTER, idFromAddress, isSensor, sightingOf } from './Recognition';
export { WirelessSensor } from './WirelessSensor';
