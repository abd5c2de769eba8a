export { layout } from './Layout';
export { palette, traceColour } from './Palette';
export { radius, size, space } from './Sizes';
export { lettering } from './Type';
