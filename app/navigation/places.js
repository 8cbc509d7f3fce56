// Where screens are offered. Each is titled by `common.screen.<name>`, and is
// left out for a role that cannot open it.
export const TABS = {
  staff: [
    { name: 'Home', icon: 'home' },
    { name: 'Map', icon: 'map' },
    { name: 'Tasks', icon: 'clipboard' },
    { name: 'Contracts', icon: 'document-text' },
    { name: 'More', icon: 'grid' },
  ],
  worker: [
    { name: 'MyTasks', icon: 'clipboard' },
    { name: 'Profile', icon: 'person' },
  ],
};

export const PLACE_LOOK = {
  Workforce: { icon: 'people-outline', tone: 'accent' },
  Zones: { icon: 'shapes-outline', tone: 'success' },
  Routes: { icon: 'git-branch-outline', tone: 'brand' },
  Alerts: { icon: 'warning-outline', tone: 'danger' },
  Reports: { icon: 'bar-chart-outline', tone: 'warning' },
  Beneficiaries: { icon: 'briefcase-outline', tone: 'accent' },
  Containers: { icon: 'trash-outline', tone: 'success' },
  Facilities: { icon: 'business-outline', tone: 'warning' },
  Vehicles: { icon: 'bus-outline', tone: 'brand' },
  Users: { icon: 'person-outline', tone: 'brand' },
  Teams: { icon: 'people-outline', tone: 'accent' },
  Import: { icon: 'cloud-upload-outline', tone: 'brand' },
  Devices: { icon: 'hardware-chip-outline', tone: 'accent' },
  Settings: { icon: 'options-outline', tone: 'neutral' },
  Admin: { icon: 'settings-outline', tone: 'neutral' },
  Notifications: { icon: 'notifications-outline', tone: 'brand' },
};

export const HOME_GRID = [
  'Workforce',
  'Zones',
  'Routes',
  'Alerts',
  'Reports',
  'Containers',
  'Beneficiaries',
  'Admin',
];
