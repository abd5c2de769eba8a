/** Safari raises a keyboard or a file picker only during the tap itself. */
export const ACTS_AT_ONCE = navigator.vendor.startsWith('Apple');
