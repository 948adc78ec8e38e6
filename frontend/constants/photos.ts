/** The delay before each retry of an upload. The failure after the last one is final. */
export const UPLOAD_RETRY_DELAYS_MS = [60_000, 5 * 60_000, 30 * 60_000];

/** Allows a 4 MB photo at 128 kbit/s. */
export const PHOTO_TRANSFER_TIMEOUT_MS = 5 * 60_000;
export const THUMBNAIL_TIMEOUT_MS = 30_000;

export const PHOTO_MIME_TYPE = 'image/jpeg';

export const GALLERY_PAGE_SIZE = 90;
export const PHOTO_COLUMN_COUNT = 3;
export const PHOTO_GAP = 6;
