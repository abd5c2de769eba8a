import { BYTES_PER_MB } from './mediaLimits';

/** Limits of the server's HTTP API. The app checks them too, so that it can refuse before sending. */
export const MAX_MEDIA_BYTES = 250 * BYTES_PER_MB;
export const MAX_CLOUD_FILE_BYTES = 250 * BYTES_PER_MB;
export const MAX_UPLOADS_PER_ACCOUNT = 10_000;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DEVICE_MARKS = 20;
export const MAIL_CODE_LENGTH = 8;
export const MAIL_CODE_MINUTES = 15;
export const MAIL_CODE_TRIES = 5;
