export const ADMINS = ['admin'];
export const STAFF = ['admin', 'operator'];
export const EVERYONE = ['admin', 'operator', 'worker'];
export const PUBLIC = 'public';

export const isWorker = user => user?.role === 'worker';
