import type { CameraPort } from './CameraPort';
import { capture, Viewfinder } from './Viewfinder.web';

export const camera: CameraPort = { Viewfinder, capture };
