/** The shipped build and the demo. Set both variables to test servers that are already running. */
export const APP_URL = process.env.KYMO_APP_URL ?? 'http://127.0.0.1:4610';
export const DEMO_URL = process.env.KYMO_DEMO_URL ?? 'http://127.0.0.1:4611';
