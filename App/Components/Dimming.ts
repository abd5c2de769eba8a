import { palette } from '../Theme';

export { Fragment as Dimming } from 'react';

/** On a phone, a dialog's own window dims the page. */
export const DIALOG_GROUND: string = palette.scrim;
