// Apart from the schemas, since the app needs these at its start and zod only in a form.
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;
export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** The longer side of a photo as a phone sends it. */
export const PHOTO_SIDE = 1600;
export const MAX_PHOTOS_PER_NOTE = 10;

/** A shift that nobody ends closes by itself after this long. */
export const FORGOTTEN_SHIFT_HOURS = 12;
