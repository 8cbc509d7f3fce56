export const ROLES = ['operator', 'worker', 'admin'];
export const LOCALES = ['en', 'ar'];
export const SERVICE_TYPES = [
  'collection',
  'cleaning',
  'maintenance',
  'inspection',
  'repair',
];
export const PRIORITIES = ['low', 'normal', 'high', 'urgent'];
export const TASK_STATUSES = [
  'new',
  'assigned',
  'in_progress',
  'blocked',
  'done',
  'cancelled',
];
export const CONTAINER_TYPES = ['bin240', 'bin1100', 'skip', 'underground'];
export const CONTAINER_STATUSES = ['ok', 'full', 'damaged', 'offline'];
export const ALERT_KINDS = [
  'container_full',
  'sensor_offline',
  'vehicle_stale',
  'task_overdue',
  'task_blocked',
];
export const NOTIFICATION_KINDS = [
  'task_assigned',
  'task_changed',
  'task_conflict',
  ...ALERT_KINDS,
];
export const CONTRACT_STATUSES = ['draft', 'active', 'suspended', 'ended'];

export const DEFAULT_CAPACITY_L = {
  bin240: 240,
  bin1100: 1100,
  skip: 5000,
  underground: 3000,
};
