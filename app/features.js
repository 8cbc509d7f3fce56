// Each `screens.js` exports its screens, `[{name, path, roles, load, parse?}]`, and its texts as
// `en` and `ar`. It may also export `profileSection` (`{roles, load}`) and the hook `useSignOutWarning`.
export * as admin from './admin/screens';
export * as alerts from './alerts/screens';
export * as beneficiaries from './beneficiaries/screens';
export * as contractFigures from './contractFigures/screens';
export * as contracts from './contracts/screens';
export * as devices from './devices/screens';
export * as home from './home/screens';
export * as imports from './imports/screens';
export * as map from './map/screens';
export * as more from './more/screens';
export * as myTasks from './myTasks/screens';
export * as profile from './profile/screens';
export * as records from './records/screens';
export * as reports from './reports/screens';
export * as routes from './routes/screens';
export * as signIn from './signIn/screens';
export * as tasks from './tasks/screens';
export * as workforce from './workforce/screens';
export * as zones from './zones/screens';
