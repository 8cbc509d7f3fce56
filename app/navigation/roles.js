export const ADMINS = ['admin'];
export const STAFF = ['operator', 'admin'];
export const WORKERS = ['worker'];
export const EVERYONE = [...STAFF, ...WORKERS];

/** The role of whoever has not signed in. */
export const GUEST = 'guest';
