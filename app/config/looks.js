// The icon and tone of each term, so that it looks the same on every screen.
const look = (icon, tone) => ({ icon, tone });

export const TASK_STATUS_LOOK = {
  new: look('ellipse-outline', 'neutral'),
  assigned: look('person-outline', 'brand'),
  in_progress: look('play-circle-outline', 'accent'),
  blocked: look('hand-left-outline', 'warning'),
  done: look('checkmark-circle-outline', 'success'),
  cancelled: look('close-circle-outline', 'neutral'),
};

export const PRIORITY_LOOK = {
  low: look('arrow-down', 'neutral'),
  normal: look('remove', 'neutral'),
  high: look('arrow-up', 'warning'),
  urgent: look('flame', 'danger'),
};

/** The priorities that a card spells out. */
export const PRESSING_PRIORITIES = ['high', 'urgent'];

export const SERVICE_TYPE_LOOK = {
  collection: look('trash-outline', 'brand'),
  cleaning: look('water-outline', 'success'),
  maintenance: look('construct-outline', 'warning'),
  inspection: look('clipboard-outline', 'accent'),
  repair: look('hammer-outline', 'neutral'),
};

export const CONTAINER_STATUS_LOOK = {
  ok: look('checkmark-circle-outline', 'success'),
  full: look('alert-circle-outline', 'danger'),
  damaged: look('build-outline', 'warning'),
  offline: look('cloud-offline-outline', 'neutral'),
};

export const CONTRACT_STATUS_LOOK = {
  draft: look('create-outline', 'neutral'),
  active: look('checkmark-circle-outline', 'success'),
  suspended: look('pause-circle-outline', 'warning'),
  ended: look('flag-outline', 'brand'),
};

export const NOTIFICATION_KIND_LOOK = {
  task_assigned: look('clipboard-outline', 'brand'),
  task_changed: look('create-outline', 'brand'),
  task_conflict: look('git-compare-outline', 'warning'),
  container_full: look('trash-outline', 'danger'),
  sensor_offline: look('cloud-offline-outline', 'neutral'),
  vehicle_stale: look('bus-outline', 'neutral'),
  task_overdue: look('alarm-outline', 'danger'),
  task_blocked: look('hand-left-outline', 'warning'),
};
